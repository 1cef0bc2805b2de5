import type { ConnectivityService } from '../../apps/mobile/src/services/ConnectivityService';

export class FakeConnectivityService implements ConnectivityService {
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(public isOnline = true) {}

  addListener(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    for (const listener of this.listeners) listener(isOnline);
  }
}
