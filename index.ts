import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/components/App';
import { createDeviceServices } from './src/lib/platform/deviceServices';

// App calls services.system.hideSplashScreen() once it can draw its first screen.
void SplashScreen.preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
