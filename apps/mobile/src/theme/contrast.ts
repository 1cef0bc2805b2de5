const BLACK = '#000000';
const WHITE = '#FFFFFF';

/** Returns the linear value of the sRGB channel that starts at `offset` in a `#RRGGBB` string. */
function getLinearChannel(hexColor: string, offset: number): number {
  const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function getRelativeLuminance(hexColor: string): number {
  return (
    0.2126 * getLinearChannel(hexColor, 1) +
    0.7152 * getLinearChannel(hexColor, 3) +
    0.0722 * getLinearChannel(hexColor, 5)
  );
}

/** Returns the WCAG 2 contrast ratio, from 1 to 21, of two `#RRGGBB` colours. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns black or white, whichever has more contrast on a `#RRGGBB` `backgroundColor`. */
export function getContrastingTextColor(backgroundColor: string): string {
  return getContrastRatio(backgroundColor, BLACK) > getContrastRatio(backgroundColor, WHITE)
    ? BLACK
    : WHITE;
}
