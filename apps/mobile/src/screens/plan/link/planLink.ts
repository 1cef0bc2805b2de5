import { journeyEndpointSchema, MAX_QUERY_LENGTH, parseCoordinatesId } from '@alight/core';
import { createURL } from 'expo-linking';
import { z } from 'zod';

import { findStation } from '../../../data/stations';
import { planLinks } from '../../../navigation/routes/plan';
import type { Endpoint } from '../../../stores/journeyEndpoint';

const nameSchema = z.string().trim().min(1).max(MAX_QUERY_LENGTH).optional().catch(undefined);

const linkParamsSchema = z.object({
  from: journeyEndpointSchema.optional(),
  to: journeyEndpointSchema.optional(),
  fromName: nameSchema,
  toName: nameSchema,
});

type EndpointKey = 'from' | 'to';

/** Omits coordinates, which would disclose the sender's position, and the name of a station. */
function getEndpointParams(key: EndpointKey, { id, name }: Endpoint): Record<string, string> {
  if (parseCoordinatesId(id)) return {};
  return findStation(id) ? { [key]: id } : { [key]: id, [`${key}Name`]: name };
}

/** Returns `alight://plan?from=<id>&to=<id>`, with `fromName` and `toName` where needed. */
export function createPlanUrl({ from, to }: Record<EndpointKey, Endpoint>): string {
  const params = new URLSearchParams({
    ...getEndpointParams('from', from),
    ...getEndpointParams('to', to),
  });
  return `${createURL(planLinks.PlanLink)}?${params}`;
}

function createEndpoint(id: string | undefined, name = 'Shared location'): Endpoint | null {
  return id === undefined ? null : { id, name: findStation(id)?.name ?? name };
}

/** Returns `undefined` when `from` or `to` is present but is not a location id. */
export function parsePlanLink(params: unknown): Record<EndpointKey, Endpoint | null> | undefined {
  const link = linkParamsSchema.safeParse(params ?? {}).data;
  return (
    link && {
      from: createEndpoint(link.from, link.fromName),
      to: createEndpoint(link.to, link.toName),
    }
  );
}
