import { isStepFreeAccessSuspended, type NoticeEffect } from '@alight/core';

import { LIFT_ICON } from '../../components/accessIcons';
import type { StationInfo } from '../../components/station/useStationInfo';
import { Banner, type BannerProps } from '../../ui';
import { describeBrokenLifts, describeCutOffPlatforms } from './accessText';

const NOTICE_BANNERS: Record<NoticeEffect, BannerProps> = {
  closed: { tone: 'error', icon: 'slash', title: 'Station closed.' },
  noStepFreeAccess: { tone: 'warning', title: 'No step-free access.' },
  liftOutage: { tone: 'warning', icon: LIFT_ICON },
  information: {},
};

interface StationWarningsProps {
  info: StationInfo;
  /** Set outside the Access panel, where a warning is brief and links to that panel. */
  onShowAccess?: () => void;
}

export function StationWarnings({ info, onShowAccess }: StationWarningsProps) {
  const { liftOutages, platforms, nearestStepFreeStations } = info;
  // A `liftOutage` notice repeats the outage's own text.
  const notices = info.notices.filter(
    ({ effect }) => effect !== 'liftOutage' || liftOutages.length === 0,
  );
  const outageText = liftOutages.map(({ text }) => text).join(' ');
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
          message={notice.text}
          action={isStepFreeAccessSuspended(notice) ? action : undefined}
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
