import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../theme';

/** Returns a `refreshControl` whose indicator shows for a pull only, never for a background poll. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  // Offline, a refetch stays pending until reconnection, and the indicator must not wait for it.
  useEffect(() => onlineManager.subscribe(() => setIsRefreshing(false)), []);

  if (!onRefresh) {
    return undefined;
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(onlineManager.isOnline());
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
