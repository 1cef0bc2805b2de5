import { z } from 'zod';

import { directionStepSchema } from '../directions';
import { latLonSchema } from '../geo';
import { transitModeSchema } from '../lines';
import { boardingAccessSchema, liftSchema } from '../stations';
import { instantSchema } from '../time';

const legDisruptionSchema = z.object({
  kind: z.enum(['line', 'station', 'lift']),
  /** "Minor delays", "Bank", "Lift out at Green Park". */
  title: z.string(),
  /** The feed's own words; can be empty. */
  text: z.string(),
  /** The leg cannot be travelled as planned. */
  isBlocking: z.boolean(),
  /** The severity code of a `line` disruption. */
  severity: z.int().nullable(),
  stationId: z.string().nullable(),
});
export type LegDisruption = z.infer<typeof legDisruptionSchema>;

/** The note on a path that can have lifts that are not in its `lifts`. */
export const UNLISTED_LIFTS_NOTE = 'Lift status not available';

/** A walk inside a station. */
const legStationPathSchema = z.object({
  durationMin: z.int(),
  /** In the order in which they are taken. */
  lifts: z.array(liftSchema),
  /** The station's listed lifts that an unsurveyed part of the path may take. */
  possibleLiftIds: z.array(z.string()).optional(),
  /** Flights of stairs and escalators. `null` is unknown. */
  stairCount: z.int().nullable(),
  escalatorCount: z.int().nullable(),
  /** In the user's words. */
  notes: z.array(z.string()),
});
export type LegStationPath = z.infer<typeof legStationPathSchema>;

const legBaseSchema = z.object({
  /** A station id, a bus stop id, or the id of the journey's origin or destination. */
  fromId: z.string(),
  toId: z.string(),
  fromName: z.string(),
  toName: z.string(),
  departAt: instantSchema,
  arriveAt: instantSchema,
  durationMin: z.int(),
  path: z.array(latLonSchema),
  isShuttle: z.boolean(),
});

const streetLegSchema = legBaseSchema.extend({
  mode: z.enum(['walking', 'cycle']),
  distanceMeters: z.number(),
  steps: z.array(directionStepSchema),
});
export type StreetLeg = z.infer<typeof streetLegSchema>;

/** A ride without lift fallbacks, which are themselves made of such rides. */
const routeRideSchema = legBaseSchema.extend({
  mode: transitModeSchema,
  lineId: z.string(),
  lineName: z.string(),
  /** The destination shown on the vehicle. */
  towards: z.string(),
  /** "Northbound Platform 3" or "Stop B". `null` is unknown. */
  fromPlatform: z.string().nullable(),
  toPlatform: z.string().nullable(),
  /** Every station or bus stop called at, both ends included. */
  stops: z.array(z.object({ id: z.string(), name: z.string(), at: instantSchema })),
  /** Set when the times are approximate and the line is frequent: "every 6 min". */
  headwayMin: z.int().nullable(),
  /** `null` on buses and trams, which are always step-free. */
  boarding: boardingAccessSchema.nullable(),
  alighting: boardingAccessSchema.nullable(),
  /** From the street to the boarding platform. `null` at a bus stop or after a `changePath`. */
  entryPath: legStationPathSchema.nullable(),
  /** From the alighting platform to the platform of the next ride. */
  changePath: legStationPathSchema.nullable(),
  /** From the alighting platform to the street. */
  exitPath: legStationPathSchema.nullable(),
  /** At the time of planning. `listLegDisruptions` gives the current ones. */
  disruptions: z.array(legDisruptionSchema),
});
export type RouteRide = z.infer<typeof routeRideSchema>;

const routeLegSchema = z.discriminatedUnion('mode', [streetLegSchema, routeRideSchema]);
export type RouteLeg = z.infer<typeof routeLegSchema>;

/** What to do if one of `lifts` is out. With neither alternative, no step-free way is known. */
const liftFallbackSchema = z.object({
  lifts: z.array(liftSchema),
  /** Another way through the same station; the rest of the journey is unchanged. */
  otherPath: legStationPathSchema.nullable(),
  /** A step-free route from the alighting platform to the journey's destination. */
  onwardRoute: z
    .object({
      /** From the alighting platform to the first leg. `null` if it leaves from that platform. */
      startPath: legStationPathSchema.nullable(),
      legs: z.array(routeLegSchema),
      arriveAt: instantSchema,
      /** Minutes added to the journey's arrival. */
      delayMin: z.int(),
    })
    .nullable(),
});
export type LiftFallback = z.infer<typeof liftFallbackSchema>;

const rideLegSchema = routeRideSchema.extend({
  /** On a step-free request, these cover every lift of `changePath` or `exitPath`. */
  liftFallbacks: z.array(liftFallbackSchema),
});
export type RideLeg = z.infer<typeof rideLegSchema>;

export const legSchema = z.discriminatedUnion('mode', [streetLegSchema, rideLegSchema]);
export type Leg = z.infer<typeof legSchema>;

export function isRideLeg<T extends RouteLeg>(leg: T): leg is Exclude<T, StreetLeg> {
  return leg.mode !== 'walking' && leg.mode !== 'cycle';
}

/** Lists the lifts that the path takes or may take. */
export function listPathLiftIds({
  lifts,
  possibleLiftIds = [],
}: Pick<LegStationPath, 'lifts' | 'possibleLiftIds'>): string[] {
  return [...lifts.map(({ id }) => id), ...possibleLiftIds];
}

export function listStationPaths(ride: RouteRide): LegStationPath[] {
  return [ride.entryPath, ride.changePath, ride.exitPath].filter((path) => path !== null);
}
