/** Expands "Stn" and corrects a misspelling in the publisher's bus stop names and destinations. */
export function normalizeStopName(name: string): string {
  return name.replace(/\bStn(s?)\b\.?/g, 'Station$1').replaceAll('Portand', 'Portland');
}
