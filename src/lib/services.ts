/** The interfaces between the app and the device. `platform/` implements them for a phone. */

export type Unsubscribe = () => void;

/** What the system reveals about the current clip without a paste toast or prompt. */
export interface ClipMetadata {
  /** Changes with every copy, including a second copy of the same text. */
  token: string;
  isSensitive: boolean;
  /** False if the system can tell that the clip holds no web URL. */
  mayContainUrl: boolean;
}

export interface ClipboardService {
  /** Resolves to null if the clipboard is empty or the app lacks the focus to access it. */
  getMetadata(): Promise<ClipMetadata | null>;
  /** Resolves to an empty string if the clip holds no text or the user denies the paste. */
  readText(): Promise<string>;
  /** Rejects if the write fails. */
  writeText(text: string): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** `inactive` is visible without focus, such as under the notification shade or a paste prompt. */
export type LifecycleState = 'focused' | 'inactive' | 'background';

export interface LifecycleService {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

/** `undetermined` means that the system can still show its permission prompt. */
export type NotificationPermission = 'undetermined' | 'granted' | 'blocked';

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Posts a silent local notification that replaces the previous one. */
  postNotification(title: string, body: string): Promise<void>;
}

/** `status` is 0 after a timeout, a network error, a non-3xx response or a missing Location. */
export interface RedirectResponse {
  status: number;
  /** The Location header as sent, which may be relative. */
  location?: string;
}

export const REDIRECT_TIMEOUT_MS = 5000;

export interface RedirectResolver {
  /** Requests one hop and never rejects. Stops when `signal` aborts or at `REDIRECT_TIMEOUT_MS`. */
  resolve(url: string, signal?: AbortSignal): Promise<RedirectResponse>;
}

export type AppIntent = { type: 'share'; text: string } | { type: 'cleanNow' };

export interface IntentService {
  /** Delivers each intent once, including the one that launched the app. */
  subscribe(listener: (intent: AppIntent) => void): Unsubscribe;
  /** Resolves once the intent that opened or resumed the app, if any, has been delivered. */
  waitForDelivery(): Promise<void>;
}

export interface PickedFile {
  sizeInBytes: number;
  readText(): Promise<string>;
}

export interface FileService {
  /** Offers a JSON file through the system share sheet. */
  shareFile(fileName: string, content: string): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface SystemService {
  platform: 'android' | 'ios';
  appVersion: string;
  createUuid(): string;
  shareText(text: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Android only. Turns the boot receiver and its ongoing notification on or off. */
  setStartAtBoot(isEnabled: boolean): Promise<void>;
  playCopyHaptic(): void;
  hideSplashScreen(): void;
}

export interface Services {
  clipboard: ClipboardService;
  storage: KeyValueStorage;
  lifecycle: LifecycleService;
  notifications: NotificationService;
  redirectResolver: RedirectResolver;
  intents: IntentService;
  files: FileService;
  system: SystemService;
}
