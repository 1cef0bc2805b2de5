import { getLineInfo, type BusStop } from '@alight/core';
import { useNavigation } from '@react-navigation/native';

import { joinDetails } from '../../components/joinParts';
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
          const description = towards ? `Towards ${towards}` : name;
          const routes = lineIds.map((lineId) => getLineInfo(lineId).name).join(', ');
          const stopLabel = letter ? `Stop ${letter}` : 'Bus stop';
          // The stands of a bus station share one name and have no direction.
          const title = towards ? description : joinDetails([letter && stopLabel, name]);
          const textProps = isLargeText
            ? { title: stopLabel, subtitle: `${description}\n${routes}` }
            : { title, subtitle: routes, leading: <StopLetter letter={letter} size={34} /> };
          return (
            <ListRow
              key={id}
              {...textProps}
              accessibilityLabel={`${stopLabel}, ${description}, buses ${routes}`}
              onPress={() => navigation.navigate('BusStop', { stopId: id })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
