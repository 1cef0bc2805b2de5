import { HttpError, type Arrival, type BusStop } from '@alight/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  groupByRoute,
  removeRepeatedHeadways,
  type ArrivalGroup,
} from '../../components/arrivals/arrivalGroups';
import { FavouriteButton } from '../../components/FavouriteButton';
import { joinDetails } from '../../components/joinParts';
import { PlanActions } from '../../components/PlanActions';
import type { ScreenProps } from '../../navigation/types';
import { useArrivals } from '../../queries/useArrivals';
import { useBusStop } from '../../queries/useBusStop';
import { useFavouritesStore, type Favourite } from '../../stores/favouritesStore';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../theme';
import { RowGroupItem, Skeleton, Text } from '../../ui';
import { ArrivalsFallback } from './ArrivalsFallback';
import { ArrivalsSummary } from './ArrivalsSummary';
import { LineFilter } from './LineFilter';
import { RouteArrivals } from './RouteArrivals';
import { StopLayout } from './StopLayout';
import { StopLetter } from './StopLetter';
import { StopNotFound } from './StopNotFound';

export function BusStopScreen({ route }: ScreenProps<'BusStop'>) {
  const { stopId } = route.params;
  return <BusStopContent key={stopId} stopId={stopId} />;
}

function BusStopContent({ stopId }: { stopId: string }) {
  const stopQuery = useBusStop(stopId);
  const state = useArrivals(stopId);
  const [selectedLineId, setSelectedLineId] = useState<string>();
  const savedStop = useFavouritesStore(({ favourites }) =>
    favourites.find(({ id }) => id === stopId),
  );
  const { data: stop, error } = stopQuery;

  if (error instanceof HttpError && [400, 404].includes(error.status))
    return <StopNotFound noun="bus stop" />;

  // Offline, a favourite still has its name.
  const favourite = stop ? buildFavourite(stop) : savedStop;
  const name = favourite?.name ?? 'Bus stop';
  const groups = listRows(state.arrivals, selectedLineId);
  const alertStop = { ...state, name };

  return (
    <StopLayout
      title={name}
      subtitle={stop ? undefined : savedStop?.description}
      headerTrailing={favourite && <FavouriteButton favourite={favourite} />}
      actions={<PlanActions location={{ id: stopId, name }} />}
      onRefresh={() => state.query.refetch()}
      beforeList={
        <>
          {stopQuery.isLoading && <SignSkeleton />}
          {stop && (
            <View style={styles.sign}>
              <StopLetter letter={stop.letter} />
              <Text variant="bodyStrong" style={styles.direction}>
                {stop.towards ? `Towards ${stop.towards}` : favourite?.description}
              </Text>
            </View>
          )}
          {stop &&
            stop.lineIds.length > 1 &&
            (state.arrivals.length > 0 || state.query.isLoading) && (
              <LineFilter
                lineIds={stop.lineIds}
                selectedLineId={selectedLineId}
                onChange={setSelectedLineId}
              />
            )}
          <ArrivalsSummary state={state} />
        </>
      }
      groups={groups}
      renderGroup={(group, index) => (
        <View style={index === groups.length - 1 && styles.lastRow}>
          <RowGroupItem isFirst={index === 0} isLast={index === groups.length - 1}>
            <RouteArrivals group={group} stop={alertStop} />
          </RowGroupItem>
        </View>
      )}
      afterList={groups.length === 0 && <ArrivalsFallback state={state} rowCount={4} />}
    />
  );
}

/** Reserves the height of the sign and the route filter. */
function SignSkeleton() {
  return (
    <>
      <View style={styles.sign}>
        <Skeleton width={MIN_TOUCH_TARGET} height={MIN_TOUCH_TARGET} radius={radius.full} />
        <Skeleton width="55%" height={16} />
      </View>
      <Skeleton width="60%" height={MIN_TOUCH_TARGET} radius={radius.full} />
    </>
  );
}

/** A row for each route; with one route selected, a row for each of its buses. */
function listRows(arrivals: Arrival[], lineId: string | undefined): ArrivalGroup[] {
  if (lineId === undefined) return groupByRoute(arrivals);
  return removeRepeatedHeadways(arrivals)
    .filter((arrival) => arrival.lineId === lineId)
    .map((arrival, index) => ({ key: String(index), arrivals: [arrival] }));
}

function buildFavourite({ id, name, letter, towards }: BusStop): Favourite {
  const description = joinDetails([letter && `Stop ${letter}`, towards && `Towards ${towards}`]);
  return { id, type: 'stop', name, description: description || 'Bus stop' };
}

const styles = StyleSheet.create({
  sign: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  direction: { flex: 1 },
  lastRow: { paddingBottom: spacing.md },
});
