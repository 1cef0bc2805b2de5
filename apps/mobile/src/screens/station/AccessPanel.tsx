import {
  formatDistance,
  getLineInfo,
  isStepFreeAccessSuspended,
  MODE_NAMES,
  NATIONAL_RAIL_LINE_ID,
} from '@alight/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { STEP_FREE_ICON } from '../../components/accessIcons';
import { formatUpdateTime } from '../../components/formatUpdateTime';
import {
  countAccessFaults,
  type StationInfo,
  type StationPlatform,
} from '../../components/station/useStationInfo';
import { ListRow, RowGroup, Section, SkeletonRows, Text } from '../../ui';
import { LiftList } from './LiftList';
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
    countAccessFaults(info) === 0 && info.platforms.some(({ isStepFree }) => isStepFree);

  return (
    <>
      {!isUsable && <NearestStepFree info={info} />}
      <Section title="Platforms">
        {mergeEqualPlatforms(info.platforms).map((platform, index) => (
          <PlatformCard
            key={index}
            platform={platform}
            isSuspended={isSuspended}
            isLiftStatusKnown={isLiftStatusKnown && !canFaultBeHidden(info, platform)}
          />
        ))}
        {info.platforms.some(({ gapMm }) => gapMm !== null) && (
          <Text variant="caption">
            Gaps and steps vary along a platform. Where there is a range, we show the largest.
          </Text>
        )}
      </Section>
      <Section
        title="Lifts"
        trailing={
          info.liftStatusUpdatedAt && (
            <Text variant="caption" isTabular>
              {formatUpdateTime(info.liftStatusUpdatedAt)}
            </Text>
          )
        }
      >
        {isLoading ? (
          <SkeletonRows rowCount={2} accessibilityLabel="Loading lift status" />
        ) : (
          <LiftList info={info} />
        )}
      </Section>
      <InterchangeNotes
        notes={info.interchangeNotes}
        isCurrent={isLiftStatusKnown && !isSuspended}
      />
      {isUsable && <NearestStepFree info={info} />}
    </>
  );
});

/** Many National Rail platforms have no surveyed path, so any broken lift could be on theirs. */
function canFaultBeHidden({ liftOutages }: StationInfo, { lineIds }: StationPlatform): boolean {
  return liftOutages.length > 0 && lineIds.every((lineId) => lineId === NATIONAL_RAIL_LINE_ID);
}

function InterchangeNotes({ notes, isCurrent }: { notes: string[]; isCurrent: boolean }) {
  if (notes.length === 0) return null;
  return (
    <Section title={isCurrent ? 'Changing here' : 'Changing here on a normal day'}>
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
            icon={STEP_FREE_ICON}
            iconColor="primary"
            title={name}
            subtitle={`${formatDistance(distanceMeters)} · ${formatStepFreeLines(lineIds)}`}
            onPress={() => navigation.dispatch(StackActions.push('Station', { stationId: id }))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** `stepFreeLevel` covers National Rail only at a station with no other line. */
function formatStepFreeLines(lineIds: string[]): string {
  const lines = lineIds.map(getLineInfo).filter(({ mode }) => mode !== 'national-rail');
  return lines.map(({ name }) => name).join(', ') || MODE_NAMES['national-rail'];
}
