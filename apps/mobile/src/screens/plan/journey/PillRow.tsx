import type { StyleProp, ViewStyle } from 'react-native';

import { Pill, WrapRow } from '../../../ui';
import type { JourneyPill } from './journeyPills';

export function PillRow({ pills, style }: { pills: JourneyPill[]; style?: StyleProp<ViewStyle> }) {
  if (pills.length === 0) return null;
  return (
    <WrapRow gap={6} style={style}>
      {pills.map((pill) => (
        <Pill key={pill.label} {...pill} />
      ))}
    </WrapRow>
  );
}
