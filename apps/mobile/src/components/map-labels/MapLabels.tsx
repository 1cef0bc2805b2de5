import { memo } from 'react';
import { Text, type TextStyle } from 'react-native';

import { createThemedStyles } from '../../theme';
import { LABEL_LINE_HEIGHT_RATIO, type MapLabel } from './labelPlacement';

interface MapLabelsProps {
  labels: MapLabel[];
  /** A `#RRGGBB` colour, drawn translucent behind each label that has a halo. */
  haloColor: string;
}

const HALO_ALPHA = 'D9';
const HALO_PADDING = 2;

/** The text sizes itself, because `box` is only an upper estimate of its width. */
function getLabelStyle({ box, lines, fontSize, textAlign }: MapLabel): TextStyle {
  const lineHeight = fontSize * LABEL_LINE_HEIGHT_RATIO;
  const top = box.y + (box.height - lines.length * lineHeight) / 2;
  const style = { top, fontSize, lineHeight, textAlign };
  switch (textAlign) {
    case 'left':
      return { ...style, left: box.x - HALO_PADDING };
    case 'center':
      return { ...style, left: box.x + box.width / 2, transform: [{ translateX: '-50%' }] };
    case 'right':
      return {
        ...style,
        left: box.x + box.width + HALO_PADDING,
        transform: [{ translateX: '-100%' }],
      };
  }
}

/**
 * Labels are native text above the `<Svg>`, so a change to one does not rasterise the map again.
 */
export const MapLabels = memo(function MapLabels({ labels, haloColor }: MapLabelsProps) {
  const styles = useStyles();
  const haloStyle = { backgroundColor: haloColor + HALO_ALPHA };
  return labels.map((label) => (
    <Text
      key={label.id}
      testID={`map-label-${label.id}`}
      allowFontScaling={false}
      style={[
        styles.label,
        styles[label.emphasis],
        label.hasHalo && haloStyle,
        getLabelStyle(label),
      ]}
    >
      {label.lines.join('\n')}
    </Text>
  ));
});

const useStyles = createThemedStyles(({ colors }) => ({
  label: {
    position: 'absolute',
    paddingHorizontal: HALO_PADDING,
    borderRadius: 4,
    includeFontPadding: false,
  },
  muted: { color: colors.textSecondary, fontWeight: '500' },
  normal: { color: colors.textPrimary, fontWeight: '500' },
  strong: { color: colors.textPrimary, fontWeight: '700' },
}));
