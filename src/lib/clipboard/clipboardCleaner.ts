import { createStore } from 'zustand/vanilla';

import { isSingleLink } from '../../utils/findLinks';
import { getLinkStatus, setRedirectStatus } from '../links/cleanedLink';
import type { RewriteEvent } from '../links/cleanedLink';
import type { LinkEvents } from '../links/linkEvents';
import type { Rewriter } from '../links/rewriter';
import type { ClipMetadata, LifecycleService, Services } from '../services';
import type { Notifier } from '../stores/notifier';
import { shouldOfferRedirects } from '../stores/settingsStore';
import type { SettingsStore } from '../stores/settingsStore';
import type { ToastStore } from '../stores/toastStore';
import { describeCleaning } from './banner';
import type { Banner, BannerNotice, LinkBanner } from './banner';
import type { ClipboardGuard } from './clipboardGuard';

interface CleanerDependencies {
  services: Services;
  guard: ClipboardGuard;
  rewriter: Rewriter;
  linkEvents: LinkEvents;
  settings: SettingsStore;
  notifier: Notifier;
  toasts: ToastStore;
}

const CLIPBOARD_CHANGED_MESSAGE = "You've copied something else since, so it was left as it is.";

function waitForFocus(lifecycle: LifecycleService): Promise<void> {
  if (lifecycle.getState() === 'focused') return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = lifecycle.subscribe((state) => {
      if (state !== 'focused') return;
      unsubscribe();
      resolve();
    });
  });
}

/** Replaces the link in one clip with its clean form, and publishes the outcome as a banner. */
export class ClipboardCleaner {
  readonly banner = createStore<Banner | null>(() => null);

  constructor(private readonly dependencies: CleanerDependencies) {}

  /**
   * Cleans `text`, which was read from `clip`. Resolves before a short link is expanded.
   * `isRequested` is true for a "clean now" intent, which always shows an outcome.
   */
  async cleanClip(clip: ClipMetadata, text: string, isRequested: boolean): Promise<void> {
    const { guard, linkEvents, rewriter, settings } = this.dependencies;
    const href = text.trim();
    const event = isSingleLink(href) ? linkEvents.createEvent(href, 'clipboard') : null;

    if (event && event.steps.length > 0) {
      if (!(await this.writeResult(event, clip.token))) return;
    } else {
      await guard.markProcessed(clip.token);
    }
    if (!event) return this.showNotice(isRequested ? 'noLink' : null);

    const banner: LinkBanner = { type: 'link', event, token: guard.lastToken };
    if (rewriter.canExpand(event)) return void this.expand(banner);

    linkEvents.record(event);
    const hasOffer = shouldOfferRedirects(settings.value, event);
    if (event.steps.length > 0 || hasOffer || isRequested) this.showLink(banner);
    else this.showNotice(null);
  }

  /** Expands the short link of `banner`, then writes it unless the banner or the clip changed. */
  async expand(banner: LinkBanner): Promise<void> {
    const { guard, linkEvents, services } = this.dependencies;
    const pendingBanner = { ...banner, event: setRedirectStatus(banner.event, 'resolving') };
    this.showLink(pendingBanner);

    const event = await linkEvents.expand(banner.event);
    await waitForFocus(services.lifecycle);
    if (this.banner.getState() !== pendingBanner) return;

    if (getLinkStatus(event) === 'unresolved') this.showLink({ ...banner, event });
    else if (await this.writeResult(event, banner.token)) {
      this.showLink({ ...banner, event, token: guard.lastToken });
    }
  }

  async restoreOriginal({ event, token }: LinkBanner): Promise<void> {
    const { guard, toasts } = this.dependencies;
    if (await guard.write(event.original, { expectedToken: token, isOriginal: true })) {
      this.showNotice('restored');
    } else {
      toasts.show(CLIPBOARD_CHANGED_MESSAGE);
    }
  }

  /** A pending expansion keeps its banner, because it has yet to write to the clipboard. */
  dismissBanner(): void {
    const banner = this.banner.getState();
    const isPending = banner?.type === 'link' && getLinkStatus(banner.event) === 'resolving';
    if (!isPending) this.showNotice(null);
  }

  /** Null hides the banner. Either one cancels the clipboard write of a pending expansion. */
  showNotice(notice: BannerNotice | null): void {
    this.banner.setState(notice && { type: 'notice', notice }, true);
  }

  private showLink(banner: LinkBanner): void {
    const { notifier, toasts } = this.dependencies;
    this.banner.setState(banner, true);
    if (getLinkStatus(banner.event) !== 'cleaned') return;
    toasts.reportFailure(
      notifier.post(describeCleaning(banner.event), 'The clean link is ready to paste.'),
      "Couldn't show a notification.",
    );
  }

  /** Resolves to true if the clipboard now holds `event.result`. */
  private async writeResult(event: RewriteEvent, expectedToken: string | null): Promise<boolean> {
    const { guard } = this.dependencies;
    try {
      const isWritten = await guard.write(event.result, { expectedToken });
      if (!isWritten) this.showNotice(null);
      return isWritten;
    } catch {
      // Marked so that the poll does not read the same clip, with a paste toast, every 1.5 s.
      if (expectedToken !== null) await guard.markProcessed(expectedToken);
      this.showNotice('writeFailed');
      return false;
    }
  }
}
