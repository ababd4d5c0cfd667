export type Links = {
  /** Rejects if no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openSettings: () => Promise<void>;
  /** Returns the link that launched the app, if any. */
  getInitialUrl: () => Promise<string | null>;
  /** Opens the system's share sheet. Dismissing it is not an error. */
  shareText: (text: string) => Promise<void>;
};
