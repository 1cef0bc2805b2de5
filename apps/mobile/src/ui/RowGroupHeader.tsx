import type { ReactNode } from 'react';

import { createThemedStyles, MIN_TOUCH_TARGET, spacing } from '../theme';
import { SectionHeading } from './SectionHeading';

export function RowGroupHeader(headingProps: { title: string; trailing?: ReactNode }) {
  return <SectionHeading {...headingProps} style={useStyles().header} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    minHeight: MIN_TOUCH_TARGET,
    alignContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
    backgroundColor: colors.surfaceVariant,
  },
}));
