import { ClipboardPasteButton, isPasteButtonAvailable } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppModel } from '../../../hooks/useAppModel';
import { TARGET_SIZE, useColors } from '../../theme';
import { AppButton } from '../../ui/AppButton';

interface PasteButtonProps {
  onPaste(text: string): void;
  onError(): void;
}

/** On iOS this is the system's button, which pastes without a permission prompt. */
export function PasteButton({ onPaste, onError }: PasteButtonProps): ReactNode {
  const { reader } = useAppModel();
  const colors = useColors();

  if (!isPasteButtonAvailable) {
    const paste = (): void => void reader.readForPaste().then(onPaste, onError);
    return <AppButton mode="outlined" label="Paste" onPress={paste} />;
  }
  return (
    <ClipboardPasteButton
      acceptedContentTypes={['url', 'plain-text']}
      displayMode="labelOnly"
      cornerStyle="capsule"
      backgroundColor={colors.primaryContainer}
      foregroundColor={colors.onPrimaryContainer}
      style={styles.systemButton}
      onPress={(content) => onPaste(content.type === 'text' ? content.text : '')}
    />
  );
}

// The system button is invisible without an explicit size.
const styles = StyleSheet.create({ systemButton: { width: 2 * TARGET_SIZE, height: TARGET_SIZE } });
