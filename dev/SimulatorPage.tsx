import { useState } from 'react';
import type { CSSProperties, ReactNode } from 'react';

import { DARK_PALETTE } from '../src/components/theme';
import type { Simulator } from './simulator';
import { SimulatorPanel } from './SimulatorPanel';

/** The app runs in an iframe beside the panel, so that its window has a phone's dimensions. */
export function SimulatorPage(): ReactNode {
  const [frameSimulator, setFrameSimulator] = useState<Simulator>();
  return (
    <main style={styles.page}>
      <iframe
        title="Linkhusk"
        src="/"
        style={styles.frame}
        onLoad={(event) => setFrameSimulator(event.currentTarget.contentWindow?.window.simulator)}
      />
      {frameSimulator && <SimulatorPanel simulator={frameSimulator} />}
    </main>
  );
}

const styles = {
  page: {
    display: 'flex',
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    background: DARK_PALETTE.surface,
  },
  frame: {
    width: 390,
    height: '96%',
    maxHeight: 844,
    border: `1px solid ${DARK_PALETTE.outlineVariant}`,
    borderRadius: 28,
  },
} satisfies Record<string, CSSProperties>;
