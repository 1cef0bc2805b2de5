import {
  formatDistance,
  formatLondonTime,
  getLineInfo,
  isStepFreeAccessSuspended,
} from '@alight/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { StationInfo } from '../../components/station/useStationInfo';
import { ListRow, Pill, RowGroup, Section, SkeletonRows, Text } from '../../ui';
import { PlatformCard } from './PlatformCard';
import { mergeEqualPlatforms } from './platformGroups';

/** Memoised: the screen renders on every tick of the arrivals' countdown. */
export const AccessPanel = memo(function AccessPanel({
  info,
  isLoading,
}: {
  info: StationInfo;
  isLoading: boolean;
}) {
  const isSuspended = info.notices.some(isStepFreeAccessSuspended);
  const hasUnmatchedOutage =
    info.liftOutages.length > 0 && !info.lifts.some(({ hasFault }) => hasFault);
  const isLiftStatusKnown = info.liftStatusUpdatedAt !== null && !hasUnmatchedOutage;
  const isUsable =
    !isSuspended &&
    info.platforms.some(({ isStepFree }) => isStepFree) &&
    info.liftOutages.length === 0;

  return (
    <>
      {!isUsable && <NearestStepFree info={info} />}
      <Section title="Platforms">
        {mergeEqualPlatforms(info.platforms).map((platform, index) => (
          <PlatformCard
            key={index}
            platform={platform}
            isSuspended={isSuspended}
            isLiftStatusKnown={isLiftStatusKnown}
          />
        ))}
      </Section>
      <Section
        title="Lifts"
        trailing={
          info.liftStatusUpdatedAt && (
            <Text
              variant="caption"
              isTabular
            >{`Updated ${formatLondonTime(info.liftStatusUpdatedAt)}`}</Text>
          )
        }
      >
        {isLoading ? (
          <SkeletonRows rowCount={2} accessibilityLabel="Loading lift status" />
        ) : (
          <LiftList info={info} />
        )}
      </Section>
      <InterchangeNotes notes={info.interchangeNotes} />
      {isUsable && <NearestStepFree info={info} />}
    </>
  );
});

function LiftList({ info: { lifts, liftStatusUpdatedAt } }: { info: StationInfo }) {
  const shownLifts = liftStatusUpdatedAt ? lifts : lifts.filter(({ hasFault }) => hasFault);
  return (
    <RowGroup>
      {!liftStatusUpdatedAt && (
        <ListRow
          icon="help-circle"
          title="Lift status not available"
          subtitle="Check with station staff if you need a lift."
        />
      )}
      {liftStatusUpdatedAt && lifts.length === 0 && (
        <ListRow title="No lifts on step-free routes here" />
      )}
      {shownLifts.map(({ id, name, notes, hasFault }) => {
        const statusLabel = hasFault ? 'Out of service' : 'No fault reported';
        return (
          <ListRow
            key={id}
            title={name}
            subtitle={notes.join(' ')}
            trailing={
              <Pill
                tone={hasFault ? 'error' : 'success'}
                icon={hasFault ? 'alert-triangle' : 'check'}
                label={statusLabel}
              />
            }
            accessibilityLabel={[name, statusLabel, ...notes].join(', ')}
          />
        );
      })}
    </RowGroup>
  );
}

function InterchangeNotes({ notes }: { notes: string[] }) {
  if (notes.length === 0) return null;
  return (
    <Section title="Changing here">
      <RowGroup>
        {notes.map((note) => {
          const [lineNames = note, description] = note.split(': ');
          return <ListRow key={note} title={lineNames} subtitle={description} />;
        })}
      </RowGroup>
    </Section>
  );
}

function NearestStepFree({ info: { nearestStepFreeStations } }: { info: StationInfo }) {
  const navigation = useNavigation();
  if (nearestStepFreeStations.length === 0) return null;
  return (
    <Section title="Nearest step-free stations">
      <RowGroup>
        {nearestStepFreeStations.map(({ id, name, lineIds, distanceMeters }) => (
          <ListRow
            key={id}
            icon="wheelchair-accessibility"
            iconColor="primary"
            title={name}
            subtitle={`${formatDistance(distanceMeters)} · ${lineIds.map((lineId) => getLineInfo(lineId).name).join(', ')}`}
            onPress={() => navigation.dispatch(StackActions.push('Station', { stationId: id }))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
