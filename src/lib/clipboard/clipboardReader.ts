import type { ClipMetadata, Services } from '../services';
import type { BannerNotice } from './banner';
import type { ClipboardCleaner } from './clipboardCleaner';
import type { ClipboardGuard } from './clipboardGuard';

/** Decides whether the current clip may be read, and hands its text to the cleaner. */
export class ClipboardReader {
  /** A clip whose read was denied or failed. Reading it again would prompt again. */
  private deniedToken: string | null = null;
  /** The clip that was present during a share. */
  private skippedToken: string | null = null;

  constructor(
    private readonly services: Services,
    private readonly guard: ClipboardGuard,
    private readonly cleaner: ClipboardCleaner,
  ) {}

  /** Cleans the current clip if it is new. Otherwise it reads, writes and publishes nothing. */
  async checkForNewClip(): Promise<void> {
    // A failed token query is retried by the next poll.
    const clip = await this.services.clipboard.getMetadata().catch(() => null);
    if (!clip || clip.isSensitive || !clip.mayContainUrl) return;
    if ([this.guard.lastToken, this.deniedToken, this.skippedToken].includes(clip.token)) return;

    const text = await this.readText(clip);
    // The app may have written this clip itself while the read was pending.
    if (text === '' || clip.token === this.guard.lastToken) return;
    if (this.guard.isWrittenValue(text)) await this.guard.markProcessed(clip.token);
    else await this.cleaner.cleanClip(clip, text, false);
  }

  /** Cleans the current clip even if it was seen before, and always shows an outcome. */
  async cleanOnRequest(): Promise<void> {
    const clip = await this.services.clipboard.getMetadata().catch(() => undefined);
    if (clip === undefined) return this.cleaner.showNotice('readFailed');
    if (clip?.isSensitive) return this.cleaner.showNotice('sensitive');
    if (!clip?.mayContainUrl) return this.cleaner.showNotice('noLink');
    // A poll may have cleaned this clip just before the intent arrived.
    const banner = this.cleaner.banner.getState();
    if (banner?.type === 'link' && banner.token === clip.token) return;

    const text = await this.readText(clip, 'noLink');
    if (text === '') return;
    if (this.guard.isWrittenValue(text)) this.cleaner.showNotice('alreadyClean');
    else await this.cleaner.cleanClip(clip, text, true);
  }

  /** Resolves to the text for the manual field. A sensitive clip reads as empty. */
  async readForPaste(): Promise<string> {
    const clip = await this.services.clipboard.getMetadata();
    return clip?.isSensitive ? '' : this.services.clipboard.readText();
  }

  async skipCurrentClip(): Promise<void> {
    const clip = await this.services.clipboard.getMetadata().catch(() => null);
    this.skippedToken = clip?.token ?? null;
  }

  resetSkippedClip(): void {
    this.skippedToken = null;
  }

  /** Resolves to an empty string, after showing any reason, if there is no text to clean. */
  private async readText(clip: ClipMetadata, emptyNotice?: BannerNotice): Promise<string> {
    const text = await this.services.clipboard.readText().catch(() => null);
    if (text) return text;

    // On Android an empty read means that focus has not arrived, so the next poll tries again.
    if (text === null || this.services.system.platform === 'ios') {
      this.deniedToken = clip.token;
      this.cleaner.showNotice(text === null ? 'readFailed' : 'pasteDenied');
    } else if (emptyNotice) {
      this.cleaner.showNotice(emptyNotice);
    }
    return '';
  }
}
