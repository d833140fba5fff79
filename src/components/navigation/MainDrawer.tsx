import { createDrawerNavigator } from '@react-navigation/drawer';
import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { MyRulesScreen } from '../screens/myRules/MyRulesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { RADIUS, SCRIM_COLOR, useColors } from '../theme';
import { DrawerContent } from './DrawerContent';
import type { DrawerParams } from './routes';

const Drawer = createDrawerNavigator<DrawerParams>();
const DRAWER_WIDTH = 280;

/** Unmounts the destinations that are not showing, except Home, which may hold typed text. */
function DestinationLayout({ children }: { children: ReactNode }): ReactNode {
  const { name } = useRoute();
  const isCurrent = useNavigationState((state) => state.routes[state.index]?.name === name);
  return isCurrent || name === 'Home' ? children : null;
}

export function MainDrawer(): ReactNode {
  const colors = useColors();
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerContent {...props} />}
      screenLayout={({ children }) => <DestinationLayout>{children}</DestinationLayout>}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayColor: SCRIM_COLOR,
        drawerStyle: {
          width: DRAWER_WIDTH,
          backgroundColor: colors.surface,
          borderTopRightRadius: RADIUS.sheet,
          borderBottomRightRadius: RADIUS.sheet,
        },
      }}
    >
      <Drawer.Screen name="Home" component={HomeScreen} />
      <Drawer.Screen name="Library" component={LibraryScreen} />
      <Drawer.Screen name="MyRules" component={MyRulesScreen} />
      <Drawer.Screen name="Activity" component={ActivityScreen} />
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
}
