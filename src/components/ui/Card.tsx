import { Children, Fragment, isValidElement } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { RADIUS, SPACING, useColors } from '../theme';
import type { ColorRole } from '../theme';
import { AppText } from './AppText';
import { Column } from './layout';

interface CardProps extends ViewProps {
  fill?: ColorRole;
  /** For rows that bring their own padding. */
  isFlush?: boolean;
}

export function Card({ fill = 'surface', isFlush, style, ...props }: CardProps): ReactNode {
  const colors = useColors();
  const borderColor = fill === 'surface' ? colors.outlineVariant : colors[fill];
  return (
    <View
      {...props}
      style={[
        styles.card,
        !isFlush && styles.padded,
        { backgroundColor: colors[fill], borderColor },
        style,
      ]}
    />
  );
}

export function SectionHeading({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="captionStrong" color="onSurfaceVariant" style={styles.heading}>
      {children}
    </AppText>
  );
}

/** A heading above a card of rows with dividers between them. */
export function RowGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap="sm">
      <SectionHeading>{title}</SectionHeading>
      <Card isFlush>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: StyleSheet.hairlineWidth, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  divider: { marginLeft: SPACING.lg },
});
