import type { StationNotice } from '../live';

const CLAUSE_SEPARATOR_PATTERN = /[.:;]\s/;
const SKIPPED_CALL_PATTERN =
  /^(.*?)\b(?:trains|services) (?:will|do|are) not (?:be )?(?:call|stop)\w* (.*)/;
const DIRECTION_PATTERN = /\b(?:north|south|east|west)bound\b/g;
const THIS_STATION_PATTERN = /^(?:here|at this station)\b/;
/** The words that can precede a station's name in "at Blackfriars, Temple or Embankment". */
const STATION_PREFIXES = ['at ', ', ', ' or ', ' and '];
/** Nothing qualifies "trains", as a line's name or "some" would. */
const EVERY_LINE_PATTERN = /(?:^|[,-]|\ball)(?:\s|\band\b)*$/;

/** One line at one platform, named as in a leg: "District", "Westbound Platform 1". */
interface PlatformCall {
  lineName: string;
  platform: string | null;
}

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/\bst\./g, 'st')
    .replace(/&/g, 'and');
}

/** False for "at West Ruislip" and "between Ruislip and Uxbridge", if the station is Ruislip. */
function isAtStation(location: string, stationName: string): boolean {
  const name = normalizeText(stationName);
  return (
    THIS_STATION_PATTERN.test(location) ||
    (location.startsWith('at ') &&
      STATION_PREFIXES.some((prefix) => location.includes(prefix + name)))
  );
}

/** "Great Northern" does not name the Northern line. */
function hasLineName(trains: string, lineName: string): boolean {
  const name = normalizeText(lineName);
  return trains.replace(`great ${name}`, '').includes(name);
}

/** Lists the words before "trains" in each clause that says they do not call at the station. */
function listSkippedTrains({ text, stationName }: StationNotice): string[] {
  return normalizeText(text)
    .split(CLAUSE_SEPARATOR_PATTERN)
    .flatMap((clause) => {
      const [, trains, location] = SKIPPED_CALL_PATTERN.exec(clause) ?? [];
      if (trains === undefined || location === undefined) return [];
      return isAtStation(location, stationName) ? trains : [];
    });
}

/** The feed reports these in text only: "westbound trains will not call at Barons Court". */
export function hasSkippedCalls(notice: StationNotice): boolean {
  return listSkippedTrains(notice).length > 0;
}

/** `call` must be at the notice's station. */
export function isCallSkipped(notice: StationNotice, call: PlatformCall): boolean {
  return listSkippedTrains(notice).some((trains) => {
    const directions = trains.match(DIRECTION_PATTERN);
    const hasDirection =
      !directions ||
      directions.some((direction) => call.platform?.toLowerCase().includes(direction));
    const hasLine =
      hasLineName(trains, call.lineName) ||
      EVERY_LINE_PATTERN.test(trains.replace(DIRECTION_PATTERN, ''));
    return hasDirection && hasLine;
  });
}
