import dayjs from 'dayjs';

import { createThemedStyles, radius, spacing } from '../../../theme';
import { ChipScroller, playHaptic, Pressable, Section, Text } from '../../../ui';
import { formatLongDay } from '../formatCards';

interface StartDatePickerProps {
  dates: string[];
  todayDate: string;
  value: string;
  onChange: (date: string) => void;
}

export function StartDatePicker({ dates, todayDate, value, onChange }: StartDatePickerProps) {
  const styles = useStyles();

  function selectDate(date: string) {
    playHaptic('selection');
    onChange(date);
  }

  return (
    <Section title={`Start date · ${dayjs(value).format('MMMM')}`}>
      <ChipScroller role="radiogroup" accessibilityLabel="Start date">
        {dates.map((date) => {
          const day = dayjs(date);
          const isSelected = date === value;
          const color = isSelected ? 'onInverseSurface' : 'textPrimary';
          return (
            <Pressable
              key={date}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={formatLongDay(date)}
              onPress={() => selectDate(date)}
              style={[styles.date, isSelected && styles.selectedDate]}
            >
              <Text variant="caption" color={color}>
                {date === todayDate ? 'Today' : day.format('ddd')}
              </Text>
              <Text variant="section" color={color} isTabular>
                {day.date()}
              </Text>
            </Pressable>
          );
        })}
      </ChipScroller>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  date: {
    minWidth: 58,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
  selectedDate: { backgroundColor: colors.inverseSurface },
}));
