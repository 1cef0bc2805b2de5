import { NATIONAL_RAIL_LINE_ID } from '@alight/routing';

import { LIST_SEPARATOR } from '../tables';
import type { PlatformRow } from '../timetable/tables';
import type { NationalRailStation } from './readNationalRail';
import type { StationTopology, TopologyPlatform, TopologyService } from './readTopology';
import type { BoardingRow } from './tables';

/** One platform, with what each source says about it. */
export interface StationPlatform {
  stopId: string;
  number: string;
  direction: string;
  topology?: TopologyPlatform;
  railStation?: NationalRailStation;
}

type Boarding = Omit<BoardingRow, 'stationId' | 'node'>;

/** The timetable's platforms, and the topology's public ones that only unscheduled trains use. */
export function listStationPlatforms(
  timetablePlatforms: PlatformRow[],
  topology: StationTopology | undefined,
  railStationsByCrs: Map<string, NationalRailStation>,
): StationPlatform[] {
  const platformsByStopId = new Map<string, StationPlatform>();
  for (const { id, code, crs } of timetablePlatforms) {
    platformsByStopId.set(id, {
      stopId: id,
      number: code,
      direction: '',
      railStation: railStationsByCrs.get(crs),
    });
  }
  for (const platform of topology?.platforms ?? []) {
    const stopId = platform.UniqueId;
    const isPublic = platform.IsCustomerFacing && platform.services.length > 0;
    if (!isPublic && !platformsByStopId.has(stopId)) continue;
    platformsByStopId.set(stopId, {
      ...platformsByStopId.get(stopId),
      stopId,
      number: platform.PlatformNumber,
      direction: platform.CardinalDirection,
      topology: platform,
    });
  }
  return [...platformsByStopId.values()].sort((first, second) =>
    first.number.localeCompare(second.number, 'en', { numeric: true }),
  );
}

/** One item for each set of lines that have the same gap, step and methods. */
export function listBoardings({ topology, railStation }: StationPlatform): Boarding[] {
  const railBoarding = {
    gapMm: null,
    stepMm: null,
    hasLevelAccessPoint: false,
    hasManualRamp: railStation?.boarding_ramp ?? false,
    hasStaffHelp: railStation?.staff_help ?? false,
    levelAccessLocation: null,
    notes: [],
  };
  if (!topology?.services.length) return [{ ...railBoarding, lineIds: [NATIONAL_RAIL_LINE_ID] }];

  const boardingsByFacts = new Map<string, Boarding>();
  for (const service of topology.services) {
    const isNationalRail = service.Line === NATIONAL_RAIL_LINE_ID;
    const facts = {
      gapMm: service.MaxGap ?? service.AverageGap,
      stepMm: service.MaxStep ?? service.AverageStep,
      hasLevelAccessPoint: service.DesignatedLevelAccessPoint,
      hasManualRamp:
        service.LevelAccessByManualRamp || (isNationalRail && railBoarding.hasManualRamp),
      hasStaffHelp: railBoarding.hasStaffHelp,
      levelAccessLocation: service.LocationOfLevelAccess.replace(/\.$/, '') || null,
      notes: listNotes(topology, service),
    };
    const key = JSON.stringify(facts);
    boardingsByFacts.set(key, {
      ...facts,
      lineIds: [...(boardingsByFacts.get(key)?.lineIds ?? []), service.Line],
    });
  }
  return [...boardingsByFacts.values()];
}

/** A source's free text, as the items of a list column. */
export function splitNote(text: string): string[] {
  return text
    .split(LIST_SEPARATOR)
    .map((note) => note.trim())
    .filter(Boolean);
}

function listNotes(platform: TopologyPlatform, service: TopologyService): string[] {
  const text = service.AdditionalAccessibilityInformation;
  const entranceName = platform.AccessibleEntranceName;
  const entranceNotes =
    entranceName && !/entrance/i.test(text) ? [`Step-free entrance: ${entranceName}.`] : [];
  return [...entranceNotes, ...splitNote(text)];
}
