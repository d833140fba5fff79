import * as v from 'valibot';

import { hashText } from '../../utils/text';
import { MAX_URL_LENGTH } from '../../utils/urlParts';
import type { ClipboardService } from '../services';
import { PersistedValue } from '../storage/persistedValue';
import { createValueParser } from '../storage/recordParsers';
import type { RecordStorage } from '../storage/recordStorage';

const LastProcessedSchema = v.object({
  /** The change token of the last clip that the app processed or wrote. */
  token: v.nullable(v.string()),
  /** The hash of the last value that the app wrote, while that value must be ignored. */
  writtenHash: v.nullable(v.string()),
  /** The written value is an uncleaned link whose token is not known yet. */
  isOriginal: v.boolean(),
});

type LastProcessed = v.InferOutput<typeof LastProcessedSchema>;

const NOTHING_PROCESSED: LastProcessed = { token: null, writtenHash: null, isOriginal: false };

interface WriteOptions {
  /** The write is skipped unless this token is still the current one. */
  expectedToken?: string | null;
  /** An original is ignored for this clip only, so the user's next copy of it is cleaned. */
  isOriginal?: boolean;
}

/** Writes to the clipboard, and persists across launches what must not be processed again. */
export class ClipboardGuard {
  private readonly persisted: PersistedValue<LastProcessed>;
  private lastProcessed = NOTHING_PROCESSED;

  constructor(
    private readonly clipboard: ClipboardService,
    records: RecordStorage,
  ) {
    this.persisted = new PersistedValue(records, {
      name: 'lastProcessed',
      parse: createValueParser(LastProcessedSchema),
      defaultValue: NOTHING_PROCESSED,
    });
  }

  get lastToken(): string | null {
    return this.lastProcessed.token;
  }

  async load(): Promise<void> {
    await this.persisted.load();
    if (this.lastProcessed === NOTHING_PROCESSED) this.lastProcessed = this.persisted.value;
  }

  isWrittenValue(text: string): boolean {
    // A longer clip is never processed, and hashing a whole document would block the UI.
    return text.length <= MAX_URL_LENGTH && this.lastProcessed.writtenHash === hashText(text);
  }

  markProcessed(token: string): Promise<void> {
    const writtenHash = this.lastProcessed.isOriginal ? null : this.lastProcessed.writtenHash;
    return this.saveLastProcessed({ token, writtenHash, isOriginal: false });
  }

  /** Resolves to false if the clip is no longer `expectedToken`. Rejects if the write fails. */
  async write(text: string, { expectedToken, isOriginal = false }: WriteOptions): Promise<boolean> {
    const previous = this.lastProcessed;
    // Stored before the write, because the process can end or lose focus before the token is read.
    await this.saveLastProcessed({
      token: previous.token,
      writtenHash: hashText(text),
      isOriginal,
    });
    let isWritten = false;
    try {
      if (expectedToken !== undefined && !(await this.isCurrentToken(expectedToken))) return false;
      await this.clipboard.writeText(text);
      isWritten = true;
    } finally {
      if (!isWritten) await this.saveLastProcessed(previous);
    }

    const metadata = await this.clipboard.getMetadata().catch(() => null);
    if (metadata) await this.markProcessed(metadata.token);
    return true;
  }

  private async isCurrentToken(token: string | null): Promise<boolean> {
    return (await this.clipboard.getMetadata())?.token === token;
  }

  /** The guard works from memory if storage fails. The stored copy only matters after a restart. */
  private async saveLastProcessed(lastProcessed: LastProcessed): Promise<void> {
    this.lastProcessed = lastProcessed;
    await this.persisted.update(() => lastProcessed).catch(() => undefined);
  }
}
