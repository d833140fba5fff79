import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppModel, useSetting } from '../../hooks/useAppModel';
import { useCanExpand } from '../../hooks/useCanExpand';
import { useRedirectOffer } from '../../hooks/useRedirectOffer';
import { describeCleaning } from '../../lib/clipboard/banner';
import type { BannerNotice, LinkBanner } from '../../lib/clipboard/banner';
import { getLinkStatus } from '../../lib/links/cleanedLink';
import { getSite } from '../../utils/hostnames';
import { ALREADY_CLEAN_NOTICE, describeLink } from '../link/linkMessages';
import { RedirectOffer } from '../link/RedirectOffer';
import { useRootNavigation } from '../navigation/routes';
import { SPACING, TONES } from '../theme';
import { AppIconButton } from '../ui/AppButton';
import { Notice } from '../ui/Notice';
import type { NoticeAction, NoticeContent } from '../ui/Notice';

const NOTICES: Record<BannerNotice, NoticeContent> = {
  alreadyClean: ALREADY_CLEAN_NOTICE,
  restored: { tone: 'neutral', icon: 'restore', title: 'Original link restored' },
  noLink: {
    tone: 'neutral',
    icon: 'link-variant-off',
    title: 'No link on the clipboard',
    description: 'Copy a single link, then try again.',
  },
  sensitive: {
    tone: 'neutral',
    icon: 'lock-outline',
    title: 'No link on the clipboard',
    description: "What you copied is marked as private, so Linkhusk didn't read it.",
  },
  pasteDenied: {
    tone: 'warning',
    icon: 'clipboard-alert-outline',
    title: "Pasting wasn't allowed",
    description: 'Use Paste on Home, or allow Paste from Other Apps in system settings.',
  },
  readFailed: {
    tone: 'danger',
    icon: 'alert-circle-outline',
    title: "Couldn't read the clipboard",
    description: 'Copy the link again, or paste it on Home.',
  },
  writeFailed: {
    tone: 'danger',
    icon: 'alert-circle-outline',
    title: "Couldn't update the clipboard",
    description: 'It still holds the link as it was. Copy it again, or paste it on Home.',
  },
};

interface BannerBoxProps {
  content: NoticeContent;
  actions?: NoticeAction[];
}

function BannerBox({ content, actions }: BannerBoxProps): ReactNode {
  const { cleaner } = useAppModel();
  useAnnouncement(content.title);
  const dismissButton = content.icon !== 'spinner' && (
    <AppIconButton
      icon="close"
      label="Dismiss"
      color={TONES[content.tone].text}
      onPress={() => cleaner.dismissBanner()}
    />
  );
  return <Notice {...content} actions={actions} trailing={dismissButton} />;
}

function LinkBannerContent({ banner }: { banner: LinkBanner }): ReactNode {
  const { cleaner, toasts } = useAppModel();
  const navigation = useRootNavigation();
  const { event } = banner;
  const status = getLinkStatus(event);
  const canExpand = useCanExpand(event);
  const isLogged = useSetting('keepLog') && status !== 'unchanged';
  const hasOffer = useRedirectOffer(event);

  const expand = (): void => void cleaner.expand(banner);
  const restoreOriginal = (): void =>
    toasts.reportFailure(cleaner.restoreOriginal(banner), "Couldn't restore the original link.");
  const openEntry = (): void => {
    cleaner.dismissBanner();
    navigation.popTo('Main', { screen: 'Activity', params: { highlightedEventId: event.id } });
  };

  const actions = [
    event.steps.length > 0 && { label: 'Restore original', onPress: restoreOriginal },
    status === 'unresolved' && canExpand && { label: 'Retry', onPress: expand },
    status === 'cleaned' && isLogged && { label: 'Details', onPress: openEntry },
  ].filter((action) => action !== false);
  const content: NoticeContent = describeLink(event) ?? {
    tone: 'success',
    icon: 'check-circle',
    title: describeCleaning(event),
    description: `${getSite(event.result)} is ready to paste`,
  };

  return (
    <>
      {(status !== 'unchanged' || !hasOffer) && (
        <Pressable accessible={false} focusable={false} onPress={isLogged ? openEntry : undefined}>
          <BannerBox content={content} actions={actions} />
        </Pressable>
      )}
      {hasOffer && <RedirectOffer link={event} onAccept={expand} />}
    </>
  );
}

/** The outcome of the last clipboard check, below the app bar of the current screen. */
export function ClipboardBanner(): ReactNode {
  const banner = useStore(useAppModel().cleaner.banner);
  if (!banner) return null;
  return (
    <ScrollView style={styles.container} contentContainerStyle={styles.content}>
      {banner.type === 'link' ? (
        <LinkBannerContent banner={banner} />
      ) : (
        <BannerBox content={NOTICES[banner.notice]} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 0, flexShrink: 0, maxHeight: '50%', marginBottom: SPACING.md },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
});
