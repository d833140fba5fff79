import { useNavigation } from '@react-navigation/native';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

export type DrawerParams = {
  Home: undefined;
  Library: undefined;
  MyRules: undefined;
  Activity: { highlightedEventId: string } | undefined;
  Settings: undefined;
};

export type RootParams = {
  Main: NavigatorScreenParams<DrawerParams>;
  RuleDetail: { ruleId: string };
  RuleEditor: { ruleId?: string; templateId?: string };
  ExcludedHosts: undefined;
  About: undefined;
  Share: undefined;
};

/** Stack actions from a drawer screen bubble up to the root stack. */
export function useRootNavigation(): StackNavigationProp<RootParams> {
  return useNavigation<StackNavigationProp<RootParams>>();
}
