import { useCallback } from 'react';

import { useAppModel } from './useAppModel';

/** Resolves to false, after telling the user, if the write fails. */
export type CopyText = (text: string, options?: { isOriginal: boolean }) => Promise<boolean>;

export function useCopy(): CopyText {
  const { guard, cleaner, services, toasts } = useAppModel();
  return useCallback(
    async (text, options) => {
      try {
        await guard.write(text, { isOriginal: options?.isOriginal });
      } catch {
        toasts.show("Couldn't copy to the clipboard. Try again.");
        return false;
      }
      // The banner describes the clip that was just replaced.
      cleaner.showNotice(null);
      services.system.playCopyHaptic();
      return true;
    },
    [guard, cleaner, services, toasts],
  );
}
