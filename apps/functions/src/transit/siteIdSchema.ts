import { z } from 'zod';

const MAX_SITE_ID_LENGTH = 40;

/** The id of a station or a bus stop in a route's path. */
export const siteIdSchema = z.string().trim().toUpperCase().max(MAX_SITE_ID_LENGTH);
