import { formatLondonTime, type Instant } from '@alight/core';

/** Formats "Updated 09:41" with a no-break space. */
export function formatUpdateTime(updatedAt: Instant): string {
  return `Updated\u00A0${formatLondonTime(updatedAt)}`;
}
