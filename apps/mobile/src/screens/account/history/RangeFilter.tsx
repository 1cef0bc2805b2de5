import { DAYS_PER_WEEK, MAX_HISTORY_DAYS } from '@alight/core';
import { useState } from 'react';

import { getRecentRange, type HistoryRange } from '../../../queries/account/useCardHistory';
import { createThemedStyles, spacing, useTheme } from '../../../theme';
import { Chip, WrapRow } from '../../../ui';
import { formatDateRange } from '../formatCards';
import { DateRangeSheet } from './DateRangeSheet';

const PRESETS = [
  { label: '7 days', dayCount: DAYS_PER_WEEK },
  { label: '4 weeks', dayCount: 4 * DAYS_PER_WEEK },
  { label: '8 weeks', dayCount: MAX_HISTORY_DAYS },
];

interface RangeFilterProps {
  range: HistoryRange;
  todayDate: string;
  onChange: (range: HistoryRange) => void;
}

export function RangeFilter({ range, todayDate, onChange }: RangeFilterProps) {
  const styles = useStyles();
  const { isNarrow } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedPreset = PRESETS.find(
    ({ dayCount }) =>
      range.toDate === todayDate && range.fromDate === getRecentRange(dayCount, todayDate).fromDate,
  );

  return (
    <WrapRow>
      {PRESETS.map((preset) => (
        <Chip
          key={preset.label}
          role="radio"
          label={preset.label}
          isSelected={preset === selectedPreset}
          onPress={() => onChange(getRecentRange(preset.dayCount, todayDate))}
          style={styles.chip}
        />
      ))}
      <Chip
        icon={isNarrow ? undefined : 'calendar'}
        label={
          selectedPreset
            ? 'Dates'
            : formatDateRange({ startDate: range.fromDate, endDate: range.toDate })
        }
        accessibilityHint="Choose other dates"
        isSelected={!selectedPreset}
        onPress={() => setIsSheetOpen(true)}
        style={selectedPreset && styles.chip}
      />
      {isSheetOpen && (
        <DateRangeSheet
          initialRange={range}
          todayDate={todayDate}
          onClose={() => setIsSheetOpen(false)}
          onApply={(appliedRange) => {
            setIsSheetOpen(false);
            onChange(appliedRange);
          }}
        />
      )}
    </WrapRow>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  chip: {
    flexGrow: 1,
    flexBasis: isLargeText ? '40%' : 'auto',
    paddingHorizontal: spacing.xs,
  },
}));
