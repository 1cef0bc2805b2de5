import { SEVERITY_RULES } from '@alight/core';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { getContrastingTextColor, radius, useTheme } from '../../theme';
import { Icon, type IconName } from '../../ui';
import { useMapColors } from '../mapColors';
import { SEVERITY_ICONS } from '../severityIcons';
import type { MapBadge } from './badgePlacement';

interface MapBadgeIconProps extends Pick<ViewProps, 'style' | 'testID'> {
  kind: MapBadge['kind'];
  size: number;
}

// The badge is itself a circle, so these omit the circle that the list's icons have.
const BADGE_ICONS: Record<MapBadge['kind'], IconName> = {
  ...SEVERITY_ICONS,
  closed: 'close-thick',
  information: 'information-variant',
  unavailable: 'help',
  liftFault: 'exclamation-thick',
};
const ICON_SIZE_RATIO = 0.6;
const COLOR_NAMES_BY_TONE = {
  error: 'errorBadge',
  warning: 'warningBadge',
  neutral: 'neutralBadge',
  success: 'neutralBadge',
} as const;

export function MapBadgeIcon({ kind, size, style, testID }: MapBadgeIconProps) {
  const { colors } = useTheme();
  const mapColors = useMapColors();
  const tone = kind === 'liftFault' ? 'warning' : SEVERITY_RULES[kind].tone;
  const backgroundColor = mapColors[COLOR_NAMES_BY_TONE[tone]];
  return (
    <View
      testID={testID}
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor, borderColor: colors.background },
        style,
      ]}
    >
      <Icon
        name={BADGE_ICONS[kind]}
        size={size * ICON_SIZE_RATIO}
        isScaledWithText={false}
        color={getContrastingTextColor(backgroundColor)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1.5,
  },
});
