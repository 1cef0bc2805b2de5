import { Pill } from '../../ui';

export function ArrivalSourcePill({ isLive }: { isLive: boolean }) {
  return isLive ? (
    <Pill tone="success" icon="radio" label="Live" />
  ) : (
    <Pill icon="clock" label="Scheduled" />
  );
}
