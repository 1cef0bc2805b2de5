import type { AccessAdjustment } from '@alight/core';

import { LIFT_ICON } from '../../../components/accessIcons';
import { Banner } from '../../../ui';

const PARTIAL_MESSAGE = 'We avoid the platforms that may need it.';

function formatAdjustment({ stationName, lifts }: AccessAdjustment): string {
  if (lifts.length === 0) return `No step-free access at ${stationName}.`;
  const liftNames = lifts.map((lift) => lift.name).join(', ');
  return `${lifts.length === 1 ? 'Lift' : 'Lifts'} out at ${stationName} (${liftNames}).`;
}

export function AdjustmentBanners({
  adjustments,
  message,
}: {
  adjustments: AccessAdjustment[];
  message: string | undefined;
}) {
  return adjustments.map((adjustment) => (
    <Banner
      key={adjustment.stationId}
      tone="warning"
      icon={LIFT_ICON}
      title={formatAdjustment(adjustment)}
      message={adjustment.isPartial ? PARTIAL_MESSAGE : message}
    />
  ));
}
