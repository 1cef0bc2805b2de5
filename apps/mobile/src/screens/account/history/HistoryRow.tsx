import { formatPence } from '@alight/core';

import { joinDetails, joinSpokenParts } from '../../../components/joinParts';
import { useTheme, type ColorName } from '../../../theme';
import { IconCircle, ListRow, Pill, Text } from '../../../ui';
import { listEntryTimes, type HistoryEntry } from './historyEntries';

export const ROW_ICON_SIZE = 40;
const NARROW_ROW_ICON_SIZE = 32;

const AMOUNT_COLORS: Record<HistoryEntry['effect'], ColorName> = {
  charge: 'textPrimary',
  credit: 'success',
  none: 'textSecondary',
};

export function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const { isLargeText, isNarrow } = useTheme();
  const { icon, title, amountPence, effect, note } = entry;
  const times = listEntryTimes(entry);
  const amount = `${effect === 'credit' ? '+' : ''}${formatPence(amountPence)}`;

  return (
    <ListRow
      title={title}
      subtitle={joinDetails([times.join(' – '), !note?.tone && note?.label])}
      accessibilityLabel={joinSpokenParts([title, times.join(' to '), amount, note?.label])}
      leading={
        !isLargeText && (
          <IconCircle
            icon={icon}
            tone={effect === 'credit' ? 'success' : 'neutral'}
            size={isNarrow ? NARROW_ROW_ICON_SIZE : ROW_ICON_SIZE}
          />
        )
      }
      trailing={
        <Text variant="rowTitle" color={AMOUNT_COLORS[effect]} isTabular>
          {amount}
        </Text>
      }
    >
      {note?.tone && <Pill label={note.label} tone={note.tone} />}
    </ListRow>
  );
}
