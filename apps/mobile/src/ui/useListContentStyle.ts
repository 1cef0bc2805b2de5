import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';

/** Returns the page margins of scrolling content, with its end clear of the bottom inset. */
export function useListContentStyle() {
  const { bottom } = useSafeAreaInsets();

  return useMemo(
    () => ({ paddingHorizontal: spacing.lg, paddingBottom: bottom + spacing.lg }),
    [bottom],
  );
}
