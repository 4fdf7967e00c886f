export interface FallbackNotificationText {
  channelName: string;
  title: string;
  body: string;
  /** Posted as an ordinary notification when Android refuses to start the service. */
  tapToResume: string;
}

/** The foreground service that keeps the process alive in fallback mode. */
export interface Notifier {
  /** Resolves to whether the service started. Safe to call while it is running. */
  startForegroundService(text: FallbackNotificationText): Promise<boolean>;
  /** Also removes the `tapToResume` notification. */
  stopForegroundService(): Promise<void>;
}
