import { useEffect, useState } from 'react';
import type { ComponentProps, ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCopy } from '../../hooks/useCopy';
import { AppButton } from '../ui/AppButton';

const CONFIRMATION_DURATION_MS = 2500;

interface CopyButtonProps extends Omit<ComponentProps<typeof AppButton>, 'onPress' | 'icon'> {
  text: string;
  isOriginal?: boolean;
}

/** Reads "Copied" for a moment after `text` is on the clipboard. */
export function CopyButton({
  text,
  isOriginal = false,
  label,
  ...props
}: CopyButtonProps): ReactNode {
  const copyText = useCopy();
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const isCopied = copiedText === text;
  useAnnouncement(isCopied ? 'Copied' : null);

  useEffect(() => {
    if (copiedText === null) return undefined;
    const timer = setTimeout(() => setCopiedText(null), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [copiedText]);

  async function copy(): Promise<void> {
    setCopiedText((await copyText(text, { isOriginal })) ? text : null);
  }

  return <AppButton {...props} label={isCopied ? 'Copied' : label} onPress={() => void copy()} />;
}
