import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { isColorName, useTheme, type ColorName } from '../theme';

const MAX_ICON_SCALE = 1.4;

type FeatherName = keyof typeof Feather.glyphMap;

/** A name that both fonts define resolves to Feather. */
export type IconName = FeatherName | keyof typeof MaterialCommunityIcons.glyphMap;

/** A token name or a literal colour. The intersection preserves completion of the token names. */
export type IconColor = ColorName | (string & {});

interface IconProps {
  name: IconName;
  size?: number;
  color?: IconColor;
  /** False inside a container of fixed size. */
  isScaledWithText?: boolean;
}

/** Decorative: the enclosing control or row carries the accessibility label. */
export function Icon({
  name,
  size = 20,
  color = 'textPrimary',
  isScaledWithText = true,
}: IconProps) {
  const { colors, fontScale } = useTheme();
  const scale = isScaledWithText ? Math.min(Math.max(fontScale, 1), MAX_ICON_SCALE) : 1;
  const scaledSize = Math.round(size * scale);
  const glyphProps = {
    size: scaledSize,
    color: isColorName(color) ? colors[color] : color,
    // The two fonts have different line heights.
    style: { lineHeight: scaledSize },
    'aria-hidden': true,
  };

  return isFeatherName(name) ? (
    <Feather name={name} {...glyphProps} />
  ) : (
    <MaterialCommunityIcons name={name} {...glyphProps} />
  );
}

function isFeatherName(name: IconName): name is FeatherName {
  return name in Feather.glyphMap;
}
