import { join } from 'node:path';

import { listSearchWords } from '@alight/routing';
import { z } from 'zod';

import { readJsonFile } from '../tables';

const SOURCE_PATH = 'rail/out-of-station-interchanges.json';

const endSchema = z.object({ name: z.string() });
/** `b` is `null` for a change between two gates of one station. */
const sourceSchema = z.object({
  interchanges: z.array(z.object({ a: endSchema, b: endSchema.nullable() })),
});

/** The source adds a mode in brackets, and names the parts of King's Cross St Pancras. */
function getNameKey(name: string): string {
  const key = listSearchWords(name.replace(/\(.*\)/, '')).join(' ');
  return /^(kings cross|st pancras)/.test(key) ? 'kings cross' : key;
}

/**
 * Reads TfL's out-of-station interchanges: for each station id, the other stations to which a
 * walk on the street continues the same fare.
 */
export async function readFareLinks(
  sourceDirectory: string,
  stations: { id: string; name: string }[],
): Promise<Map<string, string[]>> {
  const { interchanges } = await readJsonFile(join(sourceDirectory, SOURCE_PATH), sourceSchema);
  const linkKeys = new Set(
    interchanges.flatMap(({ a, b }) => {
      if (!b) return [];
      const keys = [getNameKey(a.name), getNameKey(b.name)];
      return [keys.join(), keys.toReversed().join()];
    }),
  );
  const keyedStations = stations.map(({ id, name }) => ({ id, key: getNameKey(name) }));
  return new Map(
    keyedStations.map((from) => [
      from.id,
      keyedStations
        .filter((to) => to !== from && linkKeys.has([from.key, to.key].join()))
        .map(({ id }) => id),
    ]),
  );
}
