import { addDays, fetchHistory, type HistoryRequest } from '@alight/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { ACCOUNT_QUERY_NAMES } from './queryKeys';
import { useAccountApi } from './useAccountApi';

export type HistoryRange = Omit<HistoryRequest, 'cardId'>;

/** Returns the range of `dayCount` days that ends on `toDate`. */
export function getRecentRange(dayCount: number, toDate: string): HistoryRange {
  return { fromDate: addDays(toDate, 1 - dayCount), toDate };
}

export function useCardHistory(cardId: string, range: HistoryRange) {
  const api = useAccountApi();

  return useQuery({
    queryKey: [ACCOUNT_QUERY_NAMES.history, cardId, range],
    queryFn: () => fetchHistory(api, { cardId, ...range }),
    enabled: useIsFocused(),
  });
}
