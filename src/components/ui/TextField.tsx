import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, SPACING, TARGET_SIZE, TEXT_STYLES, useColors } from '../theme';
import { AppIconButton } from './AppButton';
import { AppIcon } from './AppIcon';
import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { Column, Row } from './layout';

/** Keeps the keyboard from changing what is typed. iOS ties smart punctuation to the keyboard type. */
const LITERAL_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  keyboardType: 'ascii-capable',
};

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** `code` is for URLs and patterns. `search` is literal too, but allows any script. */
  kind?: 'text' | 'code' | 'search';
  isLabelHidden?: boolean;
  isClearable?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string;
}

export function TextField({
  label,
  kind = 'text',
  isLabelHidden,
  isClearable,
  icon,
  hint,
  error,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = error ? colors.error : idleBorderColor;
  const message = error ?? hint;
  useAnnouncement(error);

  return (
    <Column gap="xs">
      {!isLabelHidden && <AppText variant="captionStrong">{label}</AppText>}
      <Row gap="xs" style={[styles.frame, { borderColor, backgroundColor: colors.surface }]}>
        {icon && <AppIcon name={icon} />}
        <TextInput
          {...(kind !== 'text' && LITERAL_INPUT_PROPS)}
          {...(kind === 'search' && { keyboardType: 'default', returnKeyType: 'search' })}
          {...props}
          accessibilityLabel={label}
          submitBehavior="blurAndSubmit"
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            TEXT_STYLES[kind === 'code' ? 'code' : 'body'],
            { color: colors.onSurface },
          ]}
        />
        {isClearable && props.value !== '' && (
          <AppIconButton
            icon="close-circle"
            label={`Clear ${label}`}
            color="onSurfaceVariant"
            onPress={() => props.onChangeText('')}
          />
        )}
      </Row>
      {message !== undefined && (
        <AppText variant="caption" color={error ? 'error' : 'onSurfaceVariant'}>
          {message}
        </AppText>
      )}
    </Column>
  );
}

export function SearchField(
  props: Pick<TextFieldProps, 'label' | 'value' | 'onChangeText' | 'placeholder'>,
): ReactNode {
  return (
    <TextField
      placeholder={props.label}
      {...props}
      kind="search"
      icon="magnify"
      isLabelHidden
      isClearable
    />
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADIUS.input, paddingLeft: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZE,
    maxHeight: 3 * TARGET_SIZE,
    paddingVertical: SPACING.md,
    paddingLeft: 0,
    paddingRight: SPACING.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
