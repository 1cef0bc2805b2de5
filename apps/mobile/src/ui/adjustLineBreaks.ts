const NO_BREAK_SPACE = '\u00A0';
const ZERO_WIDTH_SPACE = '\u200B';
const UNBREAKABLE_PATTERNS = [
  /\d (min|mm|k?m|lifts?|stops?|weeks?)\b/g,
  /\d & \d/g,
  /\b(Every|about|Lift|Platform|Terminal|Zones?) \d/g,
  /\b[A-Z][a-z]{2} \d+ [A-Z][a-z]{2,3} \d\d:\d\d/g,
  / ·/g,
];

/** Above this, words that are joined by no-break spaces can be wider than a line. */
const MAX_NO_BREAK_FONT_SCALE = 2;

/**
 * Prevents the line breaks that would isolate a number or start a line with a separator, and lets
 * a leading e-mail address break before its "@". When `isNarrow`, most details wrap, so a comma,
 * which can end a line, replaces each "·" separator.
 */
export function adjustLineBreaks(
  text: string,
  { fontScale, isNarrow }: { fontScale: number; isNarrow: boolean },
): string {
  const separatedText = isNarrow ? text.replaceAll(' · ', ', ') : text;
  if (fontScale > MAX_NO_BREAK_FONT_SCALE) return separatedText;
  return UNBREAKABLE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, (match) => match.replaceAll(' ', NO_BREAK_SPACE)),
    separatedText.replace(/^(\S+)@/, `$1${ZERO_WIDTH_SPACE}@`),
  );
}
