import type {
  PushAlert,
  PushPermission,
  PushService,
} from '@alight/mobile/src/services/PushService';

type PushCall =
  | { method: 'register' }
  | { method: 'schedule'; alert: PushAlert }
  | { method: 'cancelAlert'; alertId: string };

/** Records the calls and delivers nothing. */
export class FakePushService implements PushService {
  readonly calls: PushCall[] = [];
  private readonly alertsById = new Map<string, PushAlert>();
  private readonly tapListeners = new Set<(path: string) => void>();
  private launchPath: string | undefined;

  constructor(public permission: PushPermission = 'granted') {}

  async register(): Promise<PushPermission> {
    this.calls.push({ method: 'register' });
    return this.permission;
  }

  async schedule(alert: PushAlert): Promise<void> {
    this.calls.push({ method: 'schedule', alert });
    this.alertsById.set(alert.id, alert);
  }

  async cancelAlert(alertId: string): Promise<void> {
    this.calls.push({ method: 'cancelAlert', alertId });
    this.alertsById.delete(alertId);
  }

  subscribeToTaps(listener: (path: string) => void): () => void {
    this.tapListeners.add(listener);
    if (this.launchPath) listener(this.launchPath);
    this.launchPath = undefined;
    return () => this.tapListeners.delete(listener);
  }

  listScheduledAlerts(): PushAlert[] {
    return [...this.alertsById.values()];
  }

  /** Before any subscription, this is the tap that starts the app. */
  tapAlert({ path }: Pick<PushAlert, 'path'>): void {
    if (this.tapListeners.size === 0) this.launchPath = path;
    for (const listener of this.tapListeners) listener(path);
  }
}
