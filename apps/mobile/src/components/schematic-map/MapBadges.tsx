import { memo } from 'react';

import { getBoxStyle } from '../pan-zoom/mapFrame';
import type { MapBadge } from './badgePlacement';
import { MapBadgeIcon } from './MapBadgeIcon';

/** Badges are views above the `<Svg>`, so a new delay does not rasterise the map again. */
export const MapBadges = memo(function MapBadges({ badges }: { badges: MapBadge[] }) {
  return badges.map(({ key, kind, target, box }) => (
    <MapBadgeIcon
      key={key}
      testID={`map-badge-${target.id}-${kind}`}
      kind={kind}
      size={box.width}
      style={getBoxStyle(box)}
    />
  ));
});
