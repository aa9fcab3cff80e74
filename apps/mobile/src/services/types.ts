export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export type DeviceCheckResult =
  'passed' | 'cancelled' | 'failed' | 'locked_out' | 'not_set_up' | 'unavailable';

export interface DeviceAuthenticator {
  /** Asks for biometrics or the passcode. Never rejects; only `passed` permits an action. */
  authenticate(promptMessage: string): Promise<DeviceCheckResult>;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Returns this device's APNs or FCM token. */
  getToken(): Promise<PushToken>;
  /** Invalidates the token and removes delivered notifications. */
  unregister(): Promise<void>;
  /** Reports the link of each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (link: string) => void): () => void;
}

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface ShareService {
  shareText(message: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
}

export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

export interface SystemService {
  /** Hides the screen's content in the app switcher. */
  enableScreenPrivacy(): Promise<void>;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSettings(): Promise<void>;
  /** Returns the value of a file field in a multipart body. Send it with `UPLOAD_OPTIONS`. */
  createUploadPart(file: LocalFile): Promise<Blob>;
  /** Deletes a temporary file, such as a photo. A missing file is not an error. */
  deleteFile(uri: string): Promise<void>;
}

/** The platform features that exist only on a phone. Each entry point supplies its own. */
export interface Services {
  tokenStore: TokenStore;
  deviceAuthenticator: DeviceAuthenticator;
  pushService: PushService;
  shareService: ShareService;
  systemService: SystemService;
}
