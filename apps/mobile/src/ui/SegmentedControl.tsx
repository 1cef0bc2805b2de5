import { Platform, View, type ViewProps } from 'react-native';

import { createThemedStyles, MIN_TOUCH_TARGET, radius, spacing } from '../theme';
import { playHaptic } from './haptics';
import { Pressable } from './Pressable';
import { Text } from './Text';

// iOS has no trait for `tab` or `tablist`. VoiceOver reads the native children of a `tabbar` as tabs.
const TAB_LIST_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' },
});

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  accessibilityLabel?: string;
  /** `tab` switches the visible content; `radio` sets a value. */
  role?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
  role = 'tab',
}: SegmentedControlProps<Value>) {
  const styles = useStyles();

  function selectValue(selectedValue: Value) {
    playHaptic('selection');
    onChange(selectedValue);
  }

  return (
    <View
      {...(role === 'tab' ? TAB_LIST_PROPS : { role: 'radiogroup' })}
      accessibilityLabel={accessibilityLabel}
      style={styles.track}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={role}
            accessibilityLabel={option.accessibilityLabel ?? option.label}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => selectValue(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="label"
                align="center"
                color={isSelected ? 'onInverseSurface' : 'textSecondary'}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  track: {
    flexDirection: isLargeText ? 'column' : 'row',
    borderRadius: radius.sheet + spacing.xs,
    backgroundColor: colors.surfaceVariant,
  },
  target: { flex: isLargeText ? undefined : 1, minHeight: MIN_TOUCH_TARGET, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.surfaceVariant,
  },
  selectedSegment: { backgroundColor: colors.inverseSurface },
}));
