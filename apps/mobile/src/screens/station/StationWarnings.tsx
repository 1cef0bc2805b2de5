import { isStepFreeAccessSuspended, type NoticeEffect, type StationNotice } from '@alight/core';

import { LIFT_ICON } from '../../components/accessIcons';
import { removeSubjectPrefix } from '../../components/removeSubjectPrefix';
import type { StationInfo } from '../../components/station/useStationInfo';
import { Banner, type BannerProps } from '../../ui';
import { describeBrokenLifts, describeCutOffPlatforms } from './accessText';

const NOTICE_BANNERS: Record<NoticeEffect, BannerProps> = {
  closed: { tone: 'error', icon: 'x-circle' },
  noStepFreeAccess: { tone: 'warning' },
  liftOutage: { tone: 'warning', icon: LIFT_ICON },
  information: {},
};

/** States the notice's effect, unless its own text does. */
function findNoticeTitle({ effect, text }: StationNotice): string | undefined {
  if (effect === 'closed' && !/closed/i.test(text)) return 'Station closed.';
  if (effect === 'noStepFreeAccess' && !/step.free/i.test(text)) return 'No step-free access.';
  return undefined;
}

interface StationWarningsProps {
  info: StationInfo;
  /** Set outside the Access panel, where a warning is brief and links to that panel. */
  onShowAccess?: () => void;
}

export function StationWarnings({ info, onShowAccess }: StationWarningsProps) {
  const { station, liftOutages, platforms, nearestStepFreeStations } = info;
  // A `liftOutage` notice repeats the outage's own text.
  const notices = info.notices.filter(
    ({ effect }) => effect !== 'liftOutage' || liftOutages.length === 0,
  );
  const outageText = liftOutages
    .map(({ text }) => removeSubjectPrefix(text, station.name))
    .join(' ');
  const isUsuallyStepFree = platforms.some(({ isStepFree }) => isStepFree);
  const action = onShowAccess && {
    label: nearestStepFreeStations.length > 0 ? 'Nearest step-free stations' : 'Details',
    onPress: onShowAccess,
  };

  return (
    <>
      {notices.map((notice, index) => (
        <Banner
          key={index}
          {...NOTICE_BANNERS[notice.effect]}
          title={findNoticeTitle(notice)}
          message={removeSubjectPrefix(notice.text, station.name)}
          action={isUsuallyStepFree && isStepFreeAccessSuspended(notice) ? action : undefined}
        />
      ))}
      {liftOutages.length > 0 && (
        <Banner
          {...NOTICE_BANNERS.liftOutage}
          title={describeBrokenLifts(info)}
          message={describeCutOffPlatforms(platforms) ?? (onShowAccess ? undefined : outageText)}
          action={action}
        />
      )}
    </>
  );
}
