import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useAppModel } from '../../hooks/useAppModel';
import type { CleanedLink } from '../../lib/links/cleanedLink';
import { isHostExcluded } from '../../lib/stores/settingsStore';
import { getSite } from '../../utils/hostnames';
import { SPACING } from '../theme';
import { AppButton } from '../ui/AppButton';

/** Excludes the site of the last link that a rule edited or unwrapped. */
export function LeaveSiteAloneButton({ link }: { link: CleanedLink }): ReactNode {
  const { settings, toasts } = useAppModel();
  const site = getSite(link.steps.at(-1)?.before ?? link.original);
  const isExcluded = useStore(settings.store, (state) => isHostExcluded(state, site));

  async function excludeSite(): Promise<void> {
    await settings.addExcludedHost(site);
    const undo = (): void => toasts.reportFailure(settings.removeExcludedHost(site));
    toasts.show(`Links to ${site} will be left alone`, { label: 'Undo', onPress: undo });
  }

  return (
    <AppButton
      icon={isExcluded ? 'check' : 'hand-back-right-outline'}
      label={isExcluded ? 'This site is left alone' : 'Leave this site alone'}
      disabled={isExcluded}
      style={styles.button}
      onPress={() => toasts.reportFailure(excludeSite())}
    />
  );
}

// The negative margin aligns the label with the surrounding text.
const styles = StyleSheet.create({
  button: { marginHorizontal: -SPACING.md },
});
