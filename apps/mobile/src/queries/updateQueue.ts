/** Defined while updates are suspended. */
let queuedUpdates: (() => void)[] | undefined;

/** Queues query results and clock ticks, so that they cause no render during a map gesture. */
export function suspendUpdates(): void {
  queuedUpdates ??= [];
}

export function resumeUpdates(): void {
  const updates = queuedUpdates ?? [];
  queuedUpdates = undefined;
  for (const applyUpdate of updates) applyUpdate();
}

export function scheduleUpdate(applyUpdate: () => void): void {
  if (queuedUpdates) queuedUpdates.push(applyUpdate);
  else applyUpdate();
}
