import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useAppModel } from '../../hooks/useAppModel';
import { RuleDetailScreen } from '../screens/ruleDetail/RuleDetailScreen';
import { RuleEditorScreen } from '../screens/ruleEditor/RuleEditorScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { ExcludedHostsScreen } from '../screens/settings/ExcludedHostsScreen';
import { ShareScreen } from '../screens/share/ShareScreen';
import { useColors } from '../theme';
import { MainDrawer } from './MainDrawer';
import type { RootParams } from './routes';

// The JavaScript stack keeps every screen in one view tree, so dialogs show above the share sheet.
const Stack = createStackNavigator<RootParams>();

export function RootNavigator(): ReactNode {
  const { background } = useColors();
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef<RootParams>();
  const [isReady, setIsReady] = useState(false);
  const shareId = useStore(useAppModel().share, (share) => share?.id);

  useEffect(() => {
    if (isReady && shareId) navigationRef.navigate('Share', undefined, { pop: true });
  }, [isReady, shareId, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // A detached list can measure its rows as empty and then mount all of them.
          detachPreviousScreen: false,
          cardStyle: { flex: 1 },
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        <Stack.Screen name="Main" component={MainDrawer} />
        <Stack.Screen name="RuleDetail" component={RuleDetailScreen} />
        <Stack.Screen name="RuleEditor" component={RuleEditorScreen} />
        <Stack.Screen name="ExcludedHosts" component={ExcludedHostsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen
          name="Share"
          component={ShareScreen}
          options={{ presentation: 'transparentModal' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
