import { groupItems, platformSchema } from '@alight/core';

import type { StationPlatform } from '../../components/station/useStationInfo';
import { joinNames } from './accessText';

/** Two equal platforms stay apart, so that each keeps its direction. */
const MIN_MERGED_COUNT = 3;

/** Orders platforms by line, and shows many with equal facts as one: Waterloo has 24 of a kind. */
export function mergeEqualPlatforms(platforms: StationPlatform[]): StationPlatform[] {
  const platformsByLine = [
    ...groupItems(platforms, ({ lineIds }) => lineIds.join()).values(),
  ].flat();
  const getFactsKey = (platform: StationPlatform) =>
    JSON.stringify([platformSchema.parse({ ...platform, platform: '' }), platform.liftWorking]);

  return [...groupItems(platformsByLine, getFactsKey).values()].flatMap((group) => {
    const numbers = new Set(
      group.flatMap(({ platform }) => /^Platform (\S+)/.exec(platform)?.[1] ?? []),
    );
    return numbers.size < MIN_MERGED_COUNT
      ? group
      : [{ ...group[0], platform: `Platforms ${formatNumbers([...numbers])}` }];
  });
}

function formatNumbers(numbers: string[]): string {
  const isConsecutive = numbers.every(
    (number, index) => Number(number) === Number(numbers[0]) + index,
  );
  return isConsecutive ? `${numbers[0]} to ${numbers.at(-1)}` : joinNames(numbers);
}
