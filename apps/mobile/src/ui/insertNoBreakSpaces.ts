const UNBREAKABLE_PATTERNS = [
  /\d (min|mm|k?m|lifts?|stops?|weeks?)\b/g,
  /\d & \d/g,
  // A number that ends a name, as in "Platform 1".
  / \d\d?(?=$| ·)/g,
  / ·/g,
];

/** Prevents the line breaks that would isolate a number or start a line with a separator. */
export function insertNoBreakSpaces(text: string): string {
  return UNBREAKABLE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, (match) => match.replaceAll(' ', '\u00A0')),
    text,
  );
}
