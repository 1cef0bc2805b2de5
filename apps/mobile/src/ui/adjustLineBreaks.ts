const NO_BREAK_SPACE = '\u00A0';
const ZERO_WIDTH_SPACE = '\u200B';
const UNBREAKABLE_PATTERNS = [
  /\d (min|mm|k?m|lifts?|stops?|weeks?)\b/g,
  /\d & \d/g,
  /\b(Every|about|Lift|Platform|Terminal|Zones?) \d/g,
  /\b[A-Z][a-z]{2} \d+ [A-Z][a-z]{2,3} \d\d:\d\d/g,
  / ·/g,
];

/**
 * Prevents the line breaks that would isolate a number or start a line with a separator, and lets
 * a leading e-mail address break before its "@".
 */
export function adjustLineBreaks(text: string): string {
  return UNBREAKABLE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, (match) => match.replaceAll(' ', NO_BREAK_SPACE)),
    text.replace(/^(\S+)@/, `$1${ZERO_WIDTH_SPACE}@`),
  );
}
