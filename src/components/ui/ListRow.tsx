import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { ROW_MIN_HEIGHT, SPACING } from '../theme';
import type { ColorRole } from '../theme';
import { AppIcon } from './AppIcon';
import type { IconName } from './AppIcon';
import { AppSwitch } from './AppSwitch';
import type { AppSwitchProps } from './AppSwitch';
import { AppText } from './AppText';
import { Column, Row } from './layout';

interface ListRowProps {
  label: string;
  description?: string;
  descriptionColor?: ColorRole;
  disabled?: boolean;
  trailing?: ReactNode;
}

export function ListRow({
  label,
  description,
  descriptionColor = 'onSurfaceVariant',
  disabled,
  trailing,
}: ListRowProps): ReactNode {
  return (
    <Row gap="md" style={styles.row}>
      <Column grow>
        <AppText variant="row" color={disabled ? 'onSurfaceVariant' : 'onSurface'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color={descriptionColor}>
            {description}
          </AppText>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

interface ActionRowProps extends Omit<ListRowProps, 'trailing'> {
  icon?: IconName;
  onPress(): void;
}

export function ActionRow({
  icon = 'chevron-right',
  onPress,
  ...props
}: ActionRowProps): ReactNode {
  return (
    <TouchableRipple
      role="button"
      accessibilityLabel={props.label}
      accessibilityHint={props.description}
      disabled={props.disabled}
      onPress={onPress}
    >
      <ListRow {...props} trailing={<AppIcon name={icon} />} />
    </TouchableRipple>
  );
}

type SwitchRowProps = Omit<ListRowProps, 'trailing'> & AppSwitchProps;

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactNode {
  const { label, disabled } = props;
  return (
    <ListRow
      {...props}
      trailing={<AppSwitch label={label} value={value} onChange={onChange} disabled={disabled} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_MIN_HEIGHT, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
