import type { TransitMode } from '../lines';

export const GOOD_SERVICE_SEVERITY = 10;

export type SeverityLevel =
  | 'closed'
  | 'partClosed'
  | 'specialService'
  | 'severe'
  | 'minor'
  | 'serviceClosed'
  | 'information'
  | 'unavailable'
  | 'good';

type SeverityTone = 'error' | 'warning' | 'neutral' | 'success';

export type PlannerEffect =
  /** Do not use the line. */
  | 'excludeLine'
  /** Do not use the status's `affectedSections`. */
  | 'excludeSections'
  /** Flag the journey, and also offer one without the line. */
  | 'offerAlternative'
  | 'flag'
  | 'none';

interface SeverityRule {
  level: SeverityLevel;
  /** Ascending from the worst. A severity is a code, so its own value does not order. */
  rank: number;
  codes: number[];
  /** Absent where the feed's text is shown. */
  label?: string;
  tone: SeverityTone;
  /** The effect of a status that gives no section. */
  plannerEffect: PlannerEffect;
}

const SPECIAL_SERVICE_SEVERITY = 0;
const SEVERE_DELAYS_SEVERITY = 6;
const MINOR_DELAYS_SEVERITY = 9;
const DIVERTED_SEVERITY = 15;

// prettier-ignore
export const SEVERITY_RULES: Record<SeverityLevel, SeverityRule> = {
  closed:         { level: 'closed',         rank: 1, codes: [1, 2, 4, 16],         tone: 'error',   plannerEffect: 'excludeLine',      label: 'Closed' },
  partClosed:     { level: 'partClosed',     rank: 2, codes: [3, 5, 11],            tone: 'error',   plannerEffect: 'offerAlternative', label: 'Part closed' },
  specialService: { level: 'specialService', rank: 2, codes: [0],                   tone: 'warning', plannerEffect: 'flag' },
  severe:         { level: 'severe',         rank: 3, codes: [6],                   tone: 'error',   plannerEffect: 'offerAlternative', label: 'Severe' },
  minor:          { level: 'minor',          rank: 4, codes: [7, 8, 9, 14, 15, 17], tone: 'warning', plannerEffect: 'flag' },
  serviceClosed:  { level: 'serviceClosed',  rank: 5, codes: [20],                  tone: 'neutral', plannerEffect: 'none',             label: 'Service closed' },
  information:    { level: 'information',    rank: 6, codes: [12, 13, 19],          tone: 'neutral', plannerEffect: 'flag' },
  unavailable:    { level: 'unavailable',    rank: 7, codes: [],                    tone: 'neutral', plannerEffect: 'none',             label: 'Status unavailable' },
  good:           { level: 'good',           rank: 8, codes: [10, 18],              tone: 'success', plannerEffect: 'none',             label: 'Good' },
};

const rulesByCode = new Map(
  Object.values(SEVERITY_RULES).flatMap((rule) => rule.codes.map((code) => [code, rule] as const)),
);

/** A `null` severity is unavailable. A code outside the table is information, never Good. */
export function getSeverityRule(severity: number | null, mode: TransitMode): SeverityRule {
  if (severity === null) return SEVERITY_RULES.unavailable;
  const isBusDiversion = severity === SPECIAL_SERVICE_SEVERITY && mode === 'bus';
  return (
    rulesByCode.get(isBusDiversion ? DIVERTED_SEVERITY : severity) ?? SEVERITY_RULES.information
  );
}

export function getSeverityLabel(
  severity: number | null,
  mode: TransitMode,
  feedText?: string,
): string {
  if (severity === MINOR_DELAYS_SEVERITY) return 'Minor delays';
  return getSeverityRule(severity, mode).label ?? (feedText || 'Service change');
}

/** A status as a sentence names it: the label "Severe" alone is too short for one. */
export function describeLineStatus(status: {
  severity: number | null;
  statusText: string;
}): string {
  return status.severity === SEVERE_DELAYS_SEVERITY ? 'Severe delays' : status.statusText;
}

/** False for Good, for an unavailable status, and for a line outside its operating hours. */
export function isDisrupted(severity: number | null, mode: TransitMode): boolean {
  return getSeverityRule(severity, mode).plannerEffect !== 'none';
}
