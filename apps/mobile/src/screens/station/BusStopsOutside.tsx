import { getLineInfo, type BusStop } from '@alight/core';
import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup, Section } from '../../ui';
import { StopLetter } from './StopLetter';

export function BusStopsOutside({ busStops }: { busStops: BusStop[] }) {
  const navigation = useNavigation();
  if (busStops.length === 0) return null;

  return (
    <Section title="Bus stops outside">
      <RowGroup>
        {busStops.map(({ id, name, letter, towards, lineIds }) => {
          const title = towards ? `Towards ${towards}` : name;
          const routes = lineIds.map((lineId) => getLineInfo(lineId).name).join(', ');
          return (
            <ListRow
              key={id}
              leading={<StopLetter letter={letter} size={34} />}
              title={title}
              subtitle={routes}
              accessibilityLabel={`${letter ? `Stop ${letter}` : 'Bus stop'}, ${title}, buses ${routes}`}
              onPress={() => navigation.navigate('BusStop', { stopId: id })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
