import { getLineInfo, type BusStop } from '@alight/core';
import { useNavigation } from '@react-navigation/native';

import { useIsLargeText } from '../../theme';
import { ListRow, RowGroup, Section } from '../../ui';
import { StopLetter } from './StopLetter';

export function BusStopsOutside({ busStops }: { busStops: BusStop[] }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  if (busStops.length === 0) return null;

  return (
    <Section title="Bus stops outside">
      <RowGroup>
        {busStops.map(({ id, name, letter, towards, lineIds }) => {
          const title = towards ? `Towards ${towards}` : name;
          const routes = lineIds.map((lineId) => getLineInfo(lineId).name).join(', ');
          const stopLabel = letter ? `Stop ${letter}` : 'Bus stop';
          const textProps = isLargeText
            ? { title: stopLabel, subtitle: `${title}\n${routes}` }
            : { title, subtitle: routes, leading: <StopLetter letter={letter} size={34} /> };
          return (
            <ListRow
              key={id}
              {...textProps}
              accessibilityLabel={`${stopLabel}, ${title}, buses ${routes}`}
              onPress={() => navigation.navigate('BusStop', { stopId: id })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
