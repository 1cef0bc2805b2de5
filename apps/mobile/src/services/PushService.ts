export interface PushAlert {
  /** Scheduling an `id` again replaces the earlier alert. */
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds on the phone's clock. A time in the past is delivered at once. */
  fireAtMs: number;
  /** The deep link path that a tap opens, such as `stop/490000002A`. */
  path: string;
}

export type PushPermission = 'granted' | 'denied';

/** Local notifications, with no network request. */
export interface PushService {
  /** Prompts on first use; afterwards returns the stored permission. */
  register(): Promise<PushPermission>;
  schedule(alert: PushAlert): Promise<void>;
  cancelAlert(alertId: string): Promise<void>;
  /**
   * Calls `listener` with the `path` of each tapped alert, including the one that started the app.
   * Returns the function that unsubscribes.
   */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
