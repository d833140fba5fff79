import { useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Divider } from 'react-native-paper';

import { useAppModel } from '../../../hooks/useAppModel';
import { useLatestEvents } from '../../../hooks/useLinkEvents';
import { cleanText, getResultText } from '../../../lib/links/cleanText';
import type { CleanedText } from '../../../lib/links/cleanText';
import { MAX_TEXT_LENGTH } from '../../../lib/links/textSegments';
import { CopyButton } from '../../link/CopyButton';
import { REJECTION_MESSAGES } from '../../link/linkMessages';
import { TextResult } from '../../link/TextResult';
import { AppButton } from '../../ui/AppButton';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { TextField } from '../../ui/TextField';
import { PasteButton } from './PasteButton';

export function ManualCleanCard(): ReactNode {
  const { linkEvents } = useAppModel();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [cleanedText, setCleanedText] = useState<CleanedText | null>(null);
  const events = useLatestEvents(cleanedText?.events ?? []);
  const content = cleanedText && { ...cleanedText, events };
  const canClean = text.trim() !== '' && content === null;

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
    setCleanedText(null);
  }

  function pasteText(pastedText: string): void {
    if (pastedText.trim() === '') setError('Nothing to paste');
    else if (pastedText.length > MAX_TEXT_LENGTH) setError(REJECTION_MESSAGES.textTooLong);
    else changeText(pastedText);
  }

  function clean(): void {
    if (!canClean) return;
    const outcome = cleanText(linkEvents, text, 'manual');
    if (typeof outcome === 'string') return setError(REJECTION_MESSAGES[outcome]);
    Keyboard.dismiss();
    setError(undefined);
    setCleanedText(outcome);
  }

  return (
    <Card>
      <AppText role="heading" variant="row">
        Clean a link
      </AppText>
      <TextField
        label="Link to clean"
        isLabelHidden
        isClearable
        kind="code"
        // A single-line field would drop the line breaks of pasted text.
        multiline={text.includes('\n')}
        placeholder="https://…"
        returnKeyType="go"
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={clean}
      />
      <Row wrap justify="flex-end">
        <PasteButton onPaste={pasteText} onError={() => setError("Couldn't read the clipboard")} />
        {content ? (
          <CopyButton mode="contained" label="Copy result" text={getResultText(content)} />
        ) : (
          <AppButton mode="contained" label="Clean" disabled={!canClean} onPress={clean} />
        )}
      </Row>
      {content && <Divider />}
      {content && <TextResult content={content} />}
    </Card>
  );
}
