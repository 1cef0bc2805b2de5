import {
  formatLineName,
  getSeverityRule,
  groupItems,
  isDisrupted,
  isPeriodInForce,
  type Instant,
  type LiftOutage,
  type Line,
  type NetworkStatus,
  type StationNotice,
} from '@alight/core';

import { removeSubjectPrefix } from '../../components/removeSubjectPrefix';
import { SEVERITY_ICONS } from '../../components/severityIcons';
import { formatNextPeriod } from './formatNextPeriod';
import {
  CLOSED_PILL,
  LIFT_OUT_PILL,
  listAccessNotices,
  NO_STEP_FREE_PILL,
  type PillContent,
} from './stationPills';

export interface StatusEntry {
  subject: { lineId: string } | { stationId: string };
  title: string;
  spokenTitle?: string;
  pill: PillContent;
  details: string[];
}

export interface StatusSection {
  title: string;
  entries: StatusEntry[];
}

/** `lines` are sorted worst first, so the sections are too. */
export function listLineSections(lines: Line[], isStale: boolean): StatusSection[] {
  // With no status at all, the screen's banner gives the reason.
  const hasStatus = lines.some(({ severity }) => severity !== null);
  const linesByTitle = groupItems(lines, (line) =>
    hasStatus ? getSectionTitle(line, isStale) : 'All lines',
  );
  return Array.from(linesByTitle, ([title, sectionLines]) => ({
    title,
    entries: sectionLines.map((line) => buildLineEntry(line, isStale)),
  }));
}

export function listStationSections(status: NetworkStatus, now: Instant): StatusSection[] {
  const plannedNotices = status.stationNotices.filter(
    (notice) =>
      ['closed', 'noStepFreeAccess'].includes(notice.effect) &&
      !isPeriodInForce({ ...notice, endsAt: null }, now),
  );
  const plannedEntries = plannedNotices.map((notice): StatusEntry => {
    const pill = notice.effect === 'closed' ? CLOSED_PILL : NO_STEP_FREE_PILL;
    const details = [`${pill.label}: ${formatNextPeriod([notice], now)}`, notice.text];
    return buildStationEntry(
      notice,
      { label: 'Planned', tone: 'neutral', icon: 'calendar' },
      details,
    );
  });
  return [
    { title: 'Closed now', entries: listStationEntries(status.stationClosures, CLOSED_PILL) },
    {
      title: 'No step-free access',
      entries: listStationEntries(listAccessNotices(status, now), NO_STEP_FREE_PILL),
    },
    { title: 'Coming up', entries: plannedEntries },
  ].filter(({ entries }) => entries.length > 0);
}

export function listLiftSections({ liftOutages }: NetworkStatus): StatusSection[] {
  const entries = listStationEntries(liftOutages, LIFT_OUT_PILL);
  return entries.length > 0 ? [{ title: 'Affected stations', entries }] : [];
}

export function countDisruptedLines({ lines }: NetworkStatus): number {
  return lines.filter(({ severity, mode }) => isDisrupted(severity, mode)).length;
}

export function countAffectedStations(status: NetworkStatus, now: Instant): number {
  const notices = [...status.stationClosures, ...listAccessNotices(status, now)];
  return new Set(notices.map(({ stationId }) => stationId)).size;
}

/** An outage that names no lift counts as one. */
export function countBrokenLifts({ liftOutages }: NetworkStatus): number {
  const unnamedCount = liftOutages.filter(({ liftIds }) => liftIds.length === 0).length;
  return new Set(liftOutages.flatMap(({ liftIds }) => liftIds)).size + unnamedCount;
}

function getSectionTitle({ severity, mode }: Line, isStale: boolean): string {
  if (isDisrupted(severity, mode)) return 'Disrupted';
  if (severity === null) return 'No live information';
  if (getSeverityRule(severity, mode).level === 'serviceClosed') return 'Not running now';
  if (isStale) return 'Good at the last update';
  return mode === 'national-rail' ? 'National Rail running well' : 'Running well';
}

function buildLineEntry(
  { id, name, mode, severity, statusText, reason }: Line,
  isStale: boolean,
): StatusEntry {
  const { level, tone: currentTone } = getSeverityRule(severity, mode);
  const tone = isStale && level === 'good' ? 'neutral' : currentTone;
  return {
    subject: { lineId: id },
    title: name,
    spokenTitle: formatLineName(id),
    pill: { label: statusText, tone, icon: SEVERITY_ICONS[level] },
    details: reason ? [removeSubjectPrefix(reason, name)] : [],
  };
}

type StationReport = StationNotice | LiftOutage;

/** One entry for each station, however many reports it has. */
function listStationEntries(reports: StationReport[], pill: PillContent): StatusEntry[] {
  const reportsByStationId = groupItems(reports, ({ stationId }) => stationId);
  return Array.from(reportsByStationId.values(), (stationReports) => {
    const texts = stationReports.map(({ text }) => text);
    return buildStationEntry(stationReports[0], pill, texts);
  });
}

function buildStationEntry(
  { stationId, stationName }: StationReport,
  pill: PillContent,
  texts: string[],
): StatusEntry {
  const details = new Set(
    texts.filter(Boolean).map((text) => removeSubjectPrefix(text, stationName)),
  );
  return { subject: { stationId }, title: stationName, pill, details: [...details] };
}
