type Part = string | false | null | undefined;

/** Joins the parts that are present into one visible line: "1 change · £3.10". */
export function joinDetails(parts: Part[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that are present into one accessibility label. */
export function joinSpokenParts(parts: Part[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Like `joinSpokenParts`, for parts that contain commas. */
export function joinSpokenSentences(parts: Part[]): string {
  return parts.filter(Boolean).join('. ');
}
