import type { Lift, PathProfile, Platform, StationFacilities, StationSummary } from '@alight/core';

import type { PathEdge } from './stationGraph';

export interface StationLayout {
  /** In node order: see `getPlatformNode`. */
  stopIds: string[];
  edges: PathEdge[];
  /** The timetable's change times, by platform index twice. `null` where it has none. */
  changeSeconds: (number | null)[][];
  /** The walk between two entrances, which `STREET_NODE` merges. */
  streetCrossingSeconds: number;
}

/** Both arrays are square matrices over the street and platform nodes, a row for each origin. */
export interface CostMatrix {
  durationsSeconds: Uint16Array;
  liftCounts: Uint8Array;
}

/** A passage to another station. Its stairs are not known, so no access option uses it. */
export interface IndoorLink {
  fromStopId: string;
  toStopId: string;
  durationSeconds: number;
}

export type PlatformRecord = Platform & { stopId: string };

export interface StationRecord extends StationSummary, StationFacilities {
  /** The ids under which the live feed reports the station. */
  naptanIds: string[];
  /** Set where the feed groups several of our stations under one id, as at West Hampstead. */
  hubId: string | null;
  /** The stations to which a walk on the street continues the same fare. */
  fareLinkIds: string[];
  /** False for a station outside the topology, whose lifts the live feed does not report. */
  hasLiftStatus: boolean;
  lifts: Lift[];
  platforms: PlatformRecord[];
  /** Percent of baseline, by weekday index and then by hour. Empty where there is no data. */
  typicalBusyness: number[][];
  layout: StationLayout;
  indoorLinks: IndoorLink[];
  /** With every lift working. */
  costs: Record<PathProfile, CostMatrix>;
}

export interface PackedStations {
  stations: StationRecord[];
}
