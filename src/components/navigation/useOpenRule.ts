import { useAppModel } from '../../hooks/useAppModel';
import { findBuiltInRule } from '../../lib/rules/findBuiltInRule';
import { useRootNavigation } from './routes';

/** Opens the detail screen of a built-in rule, or the editor of a custom rule. */
export function useOpenRule(): (ruleId: string) => void {
  const navigation = useRootNavigation();
  const { customRules, toasts } = useAppModel();
  return (ruleId) => {
    if (findBuiltInRule(ruleId)) navigation.push('RuleDetail', { ruleId });
    else if (customRules.value.some(({ id }) => id === ruleId)) {
      navigation.push('RuleEditor', { ruleId });
    } else toasts.show('That rule no longer exists.');
  };
}
