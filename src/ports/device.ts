export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  currencyCode: string | null;
  /** The user can set these apart from the language. */
  decimalSeparator: string;
  groupingSeparator: string;
}

export type LayoutDirection = 'ltr' | 'rtl';

export interface DevicePort {
  getLocale(): DeviceLocale;
  getCurrentTime(): Date;
  /** Returns a UUID. */
  createId(): string;
  openSystemSettings(): Promise<void>;
  /** Rejects if no app handles `url`. */
  openUrl(url: string): Promise<void>;
  openMap(address: string): Promise<void>;
  /** Stores the direction for the next launch: React Native reads it only at start-up. */
  setLayoutDirection(direction: LayoutDirection): void;
  restartApp(): void;
}
