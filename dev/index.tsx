import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { App } from '../src/components/App';
import { DARK_PALETTE } from '../src/components/theme';
import { Simulator } from './simulator';
import { SimulatorPanel } from './SimulatorPanel';

/** A narrower window shows the app alone, as on a phone. */
const MIN_PANEL_WINDOW_WIDTH = 820;

const simulator = new Simulator();
// The browser tests and the console drive the phone through this global.
Object.assign(globalThis, { simulator });

function DevRoot(): ReactNode {
  const { phone, launchCount } = useStore(simulator.store);
  const isInBackground = useStore(phone.lifecycle.state) === 'background';
  const hasPanel = useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH;
  return (
    <View style={styles.page}>
      <View style={[hasPanel ? styles.frame : styles.fullScreen, isInBackground && styles.dimmed]}>
        <App key={launchCount} services={phone} />
      </View>
      {hasPanel && <SimulatorPanel key={phone.system.platform} simulator={simulator} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    backgroundColor: DARK_PALETTE.surface,
  },
  frame: { width: 390, height: '96%', maxHeight: 844, borderRadius: 28, overflow: 'hidden' },
  fullScreen: { flex: 1, height: '100%', overflow: 'hidden' },
  dimmed: { opacity: 0.25, pointerEvents: 'none' },
});

registerRootComponent(DevRoot);
