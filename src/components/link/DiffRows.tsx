import { useState } from 'react';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { abridgeDiff, describeDiff } from '../../utils/urlDiff';
import type { DiffChange, DiffRow } from '../../utils/urlDiff';
import { RADIUS, SPACING, TONES, useColors } from '../theme';
import type { ColorRole } from '../theme';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/layout';

const ROW_APPEARANCES: Record<DiffChange, { text: ColorRole; fill: ColorRole; sign: string }> = {
  kept: { text: 'onSurfaceVariant', fill: 'background', sign: ' ' },
  removed: { ...TONES.danger, sign: '−' },
  added: { ...TONES.success, sign: '+' },
};

function DiffLine({ row }: { row: DiffRow }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { text, fill, sign } = ROW_APPEARANCES[row.change];
  return (
    <Pressable
      accessible={false}
      focusable={false}
      style={[styles.line, { backgroundColor: useColors()[fill] }]}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <AppText variant="code" color={text} style={styles.sign}>
        {sign}
      </AppText>
      <AppText
        variant="code"
        color={text}
        numberOfLines={isExpanded ? undefined : 1}
        style={[styles.text, row.change === 'removed' && styles.struck]}
      >
        {row.text}
      </AppText>
    </Pressable>
  );
}

/** One URL component per line, like a code diff. A screen reader hears one summary. */
export function DiffRows({ rows }: { rows: DiffRow[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : abridgeDiff(rows);
  const hiddenCount = rows.length - visibleRows.length;
  return (
    <Column>
      <Column accessible accessibilityLabel={describeDiff(rows)} style={styles.block}>
        {visibleRows.map((row, index) => (
          <DiffLine key={`${index} ${row.text}`} row={row} />
        ))}
      </Column>
      {hiddenCount > 0 && (
        <AppButton label={`Show ${hiddenCount} more`} onPress={() => setIsExpanded(true)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.input, overflow: 'hidden' },
  line: { flexDirection: 'row', padding: SPACING.sm, gap: SPACING.sm },
  sign: { minWidth: SPACING.md, textAlign: 'center' },
  text: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
