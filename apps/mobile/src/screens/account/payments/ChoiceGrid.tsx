import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../../../theme';
import { Chip, WrapRow, type SegmentOption } from '../../../ui';

interface ChoiceGridProps<Value> {
  accessibilityLabel: string;
  options: SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Radio chips in four equal columns, or two at large text sizes. */
export function ChoiceGrid<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChoiceGridProps<Value>) {
  const isLargeText = useIsLargeText();

  return (
    <WrapRow role="radiogroup" accessibilityLabel={accessibilityLabel}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          accessibilityLabel={option.accessibilityLabel}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={isLargeText ? styles.halfWidth : styles.quarterWidth}
        />
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  quarterWidth: { flexGrow: 1, flexBasis: '21%' },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
});
