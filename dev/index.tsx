import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { App } from '../src/components/App';
import { Simulator } from './simulator';
import { SimulatorPage } from './SimulatorPage';

/** A narrower window, including the frame of `SimulatorPage`, shows the app alone. */
const MIN_PANEL_WINDOW_WIDTH = 820;

function SimulatedApp(): ReactNode {
  const { phone, launchCount } = useStore(simulator.store);
  return (
    // Clips screen transitions, which would otherwise make the page scrollable.
    <View style={{ flex: 1, overflow: 'hidden' }}>
      <App key={launchCount} services={phone} />
    </View>
  );
}

if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  registerRootComponent(SimulatorPage);
} else {
  globalThis.simulator = new Simulator();
  registerRootComponent(SimulatedApp);
}
