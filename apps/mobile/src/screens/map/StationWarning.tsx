import { LIFT_ICON } from '../../components/accessIcons';
import type { StationBadgeKind } from '../../components/schematic-map/mapStatus';
import { Banner, type BannerProps } from '../../ui';

export const STATION_WARNINGS = {
  closed: { tone: 'error', icon: 'x-circle', title: 'Station closed' },
  liftFault: {
    tone: 'warning',
    icon: LIFT_ICON,
    title: 'Step-free access affected',
  },
  information: { tone: 'neutral', icon: 'info', title: 'Station notice' },
} satisfies Record<StationBadgeKind, BannerProps>;

/** Explains the badge that the map shows on a station. */
export function StationWarning({ kind, onPress }: { kind: StationBadgeKind; onPress: () => void }) {
  const { title, ...bannerProps } = STATION_WARNINGS[kind];
  return <Banner {...bannerProps} title={`${title}.`} action={{ label: 'Details', onPress }} />;
}
