import { formatDay, formatLondonTime, getLondonDate, type Instant } from '@alight/core';
import { useState } from 'react';

import { Banner, type BannerProps } from './Banner';

interface StaleBannerProps extends Pick<BannerProps, 'style' | 'action'> {
  updatedAt: Instant;
  isOffline?: boolean;
}

export function StaleBanner({ updatedAt, isOffline = false, ...bannerProps }: StaleBannerProps) {
  const [todayDate] = useState(() => getLondonDate(Date.now()));
  const updatedDate = getLondonDate(updatedAt);
  const daySuffix = updatedDate < todayDate ? ` on ${formatDay(updatedDate)}` : '';

  return (
    <Banner
      icon={isOffline ? 'wifi-off' : 'clock'}
      title={isOffline ? "You're offline." : undefined}
      message={`Last updated ${formatLondonTime(updatedAt)}${daySuffix}`}
      {...bannerProps}
    />
  );
}
