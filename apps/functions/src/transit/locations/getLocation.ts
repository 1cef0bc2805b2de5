import { isInLondon, parseCoordinatesId, parseNamedLocationId, type Location } from '@alight/core';

import { NotFoundError, ValidationError } from '../../http';
import type { Network } from '../loadNetwork';
import { findSiteLocation } from './findSiteLocation';

/** Resolves the location id in the request field `fieldName`. */
export function getLocation(network: Network, locationId: string, fieldName: string): Location {
  const siteLocation = findSiteLocation(network, locationId);
  if (siteLocation) return siteLocation;

  const location =
    parseNamedLocationId(locationId) ?? parseCoordinatesLocation(locationId, fieldName);
  if (!location) {
    throw new NotFoundError(
      `${fieldName} must be a location id or "lat,lon", received "${locationId}"`,
      'locationNotFound',
    );
  }
  if (!isInLondon(location)) {
    throw new ValidationError(
      `${fieldName} must be in London, received "${locationId}"`,
      'outsideLondon',
    );
  }
  return location;
}

function parseCoordinatesLocation(locationId: string, fieldName: string): Location | undefined {
  const coordinates = parseCoordinatesId(locationId);
  const name = fieldName === 'from' ? 'Starting point' : 'Destination';
  return (
    coordinates && { id: locationId, name, type: 'coordinates', description: '', ...coordinates }
  );
}
