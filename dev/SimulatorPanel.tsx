import { useState } from 'react';
import type { CSSProperties, ReactNode } from 'react';
import { useStore } from 'zustand';

import { DARK_PALETTE } from '../src/components/theme';
import type { ResolverMode } from './fakeResolver';
import { DIRTY_URL, SHORT_URL } from './sampleUrls';
import type { Simulator } from './simulator';

const RESOLVER_MODES: ResolverMode[] = ['online', 'offline', 'timeout', 'refuseHead'];

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section>
      <h2 style={styles.heading}>{title}</h2>
      <div style={styles.controls}>{children}</div>
    </section>
  );
}

function Button({ label, onClick }: { label: string; onClick(): void }): ReactNode {
  return (
    <button style={styles.control} onClick={onClick}>
      {label}
    </button>
  );
}

function Toggle({ label, onChange }: { label: string; onChange(isOn: boolean): void }): ReactNode {
  return (
    <label>
      <input type="checkbox" onChange={(event) => onChange(event.target.checked)} /> {label}
    </label>
  );
}

export function SimulatorPanel({ simulator }: { simulator: Simulator }): ReactNode {
  const { phone } = useStore(simulator.store);
  const [text, setText] = useState(DIRTY_URL);
  const clipText = useStore(phone.clipboard.clip, (clip) => clip.text);
  const isInBackground = useStore(phone.lifecycle.state) === 'background';
  const fileContent = useStore(phone.files.content);
  const lastNotification = useStore(phone.notifications.posted).at(-1);
  const lastSystemCall = useStore(phone.system.calls).at(-1);
  const otherPlatform = phone.system.platform === 'android' ? 'ios' : 'android';

  return (
    <aside key={phone.system.platform} aria-label="Phone simulator" style={styles.panel}>
      <Section title="In another app">
        <textarea
          aria-label="Text in another app"
          rows={3}
          style={styles.field}
          value={text}
          onChange={(event) => setText(event.target.value)}
        />
        <Button label="Copy it" onClick={() => phone.clipboard.copy(text)} />
        <Button label="Share it" onClick={() => phone.openWithIntent({ type: 'share', text })} />
        <Button label="Use a short link" onClick={() => setText(SHORT_URL)} />
      </Section>
      <Section title="Clipboard">
        <output aria-label="Clipboard content" style={styles.field}>
          {clipText || '(empty)'}
        </output>
      </Section>
      <Section
        title={`Phone: ${phone.system.platform}, app ${isInBackground ? 'in the background' : 'open'}`}
      >
        {isInBackground ? (
          <Button label="Return to the app" onClick={() => phone.returnToApp()} />
        ) : (
          <Button label="Leave the app" onClick={() => phone.leaveApp()} />
        )}
        <Button label="Quick action" onClick={() => phone.openWithIntent({ type: 'cleanNow' })} />
        <Button label="Relaunch" onClick={() => simulator.relaunchApp()} />
        <Button
          label={`Switch to ${otherPlatform}`}
          onClick={() => simulator.switchPlatform(otherPlatform)}
        />
        <Button label="Load sample data" onClick={() => void simulator.loadSampleData()} />
      </Section>
      <Section title="Conditions">
        <select
          aria-label="Network"
          style={styles.control}
          onChange={(event) => simulator.setNetwork(event.target.value as ResolverMode)}
        >
          {RESOLVER_MODES.map((mode) => (
            <option key={mode}>{mode}</option>
          ))}
        </select>
        <Toggle
          label="Deny notifications"
          onChange={(isOn) => simulator.setNotificationsDenied(isOn)}
        />
        <Toggle label="Deny paste" onChange={(isOn) => simulator.setPasteDenied(isOn)} />
        <Toggle label="Storage full" onChange={(isOn) => simulator.setStorageFull(isOn)} />
      </Section>
      <Section title="Rules file: an export lands here, an import reads it">
        <textarea
          aria-label="Rules file"
          rows={4}
          style={styles.field}
          value={fileContent}
          onChange={(event) => phone.files.content.setState(event.target.value, true)}
        />
      </Section>
      <Section title="Last notification and system call">
        <output
          style={styles.field}
        >{`${lastNotification ?? '(none)'}\n${lastSystemCall ?? '(none)'}`}</output>
      </Section>
    </aside>
  );
}

const CONTROL_STYLE: CSSProperties = {
  padding: '8px 12px',
  border: `1px solid ${DARK_PALETTE.outlineVariant}`,
  borderRadius: 8,
  background: DARK_PALETTE.surfaceVariant,
  color: 'inherit',
  font: 'inherit',
};

const styles = {
  panel: {
    width: 380,
    maxHeight: '96%',
    overflowY: 'auto',
    color: DARK_PALETTE.onSurface,
    font: '14px system-ui',
  },
  heading: {
    margin: '16px 0 8px',
    color: DARK_PALETTE.onSurfaceVariant,
    font: '600 13px system-ui',
  },
  controls: { display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  control: { ...CONTROL_STYLE, cursor: 'pointer' },
  field: {
    ...CONTROL_STYLE,
    width: '100%',
    maxHeight: 120,
    boxSizing: 'border-box',
    overflow: 'auto',
    overflowWrap: 'anywhere',
    whiteSpace: 'pre-wrap',
    font: '13px monospace',
  },
} satisfies Record<string, CSSProperties>;
