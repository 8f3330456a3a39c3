export interface PhoneSystem {
  os: 'ios' | 'android';
  model: string;
  appVersion: string;
  /** The phone's language as a BCP 47 tag. */
  locale(): string;
  /** Calls back when the app leaves the screen; returns the unsubscribe. */
  onBackground(listener: () => void): () => void;
  /** Opens this app's page in the phone's settings, to change a permission. */
  openSettings(): void;
}
