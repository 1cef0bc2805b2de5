const DIRECTION_PATTERN = /(north|south|east|west)bound|(inner|outer) rail/i;
const CODE_PATTERN = /(?:^|platform )(\d{1,2}[a-z]?|[a-z])$/i;

export function findDirection(platformName: string): string | undefined {
  return DIRECTION_PATTERN.exec(platformName)?.[0];
}

/** Normalises "Northbound - Platform 4" and "4b". Returns '' for text such as "Platform Unknown". */
export function formatPlatformName(freeText: string): string {
  const code = CODE_PATTERN.exec(freeText)?.[1];
  return [code && `Platform ${code.toUpperCase()}`, findDirection(freeText)]
    .filter(Boolean)
    .join(' · ');
}
