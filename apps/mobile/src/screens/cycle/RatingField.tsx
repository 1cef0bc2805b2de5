import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MIN_CONTROL_HEIGHT, spacing, useTheme } from '../../theme';
import { playHaptic, Pressable, Text, useAnnouncement } from '../../ui';

const RATING_NAMES = ['Very poor', 'Poor', 'OK', 'Good', 'Excellent'];
const MISSING_RATING_MESSAGE = 'Choose a rating first.';

const STAR_SIZE = 36;
const STAR_PATH =
  'M12 2.8L14.9 8.8L21.5 9.7L16.8 14.3L17.9 20.9L12 17.8L6.1 20.9L7.2 14.3L2.5 9.7L9.1 8.8Z';

function RatingStar({ isFilled }: { isFilled: boolean }) {
  const { colors } = useTheme();
  return (
    <Svg width={STAR_SIZE} height={STAR_SIZE} viewBox="0 0 24 24">
      <Path
        d={STAR_PATH}
        fill={isFilled ? colors.primary : 'none'}
        stroke={isFilled ? colors.primary : colors.outlineStrong}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

interface RatingFieldProps {
  value: number | undefined;
  onChange: (rating: number) => void;
  isInvalid: boolean;
}

export function RatingField({ value = 0, onChange, isInvalid }: RatingFieldProps) {
  useAnnouncement(isInvalid ? MISSING_RATING_MESSAGE : undefined);
  return (
    <View style={styles.field}>
      <Text variant="rowTitle" align="center">
        How was this route?
      </Text>
      <View role="radiogroup" accessibilityLabel="Rating" style={styles.stars}>
        {RATING_NAMES.map((name, index) => {
          const rating = index + 1;
          return (
            <Pressable
              key={rating}
              role="radio"
              accessibilityLabel={`${rating} out of ${RATING_NAMES.length}, ${name}`}
              aria-checked={rating === value}
              onPress={() => {
                playHaptic('selection');
                onChange(rating);
              }}
              style={styles.star}
            >
              <RatingStar isFilled={rating <= value} />
            </Pressable>
          );
        })}
      </View>
      <Text variant="callout" align="center" color={isInvalid ? 'error' : 'textSecondary'}>
        {isInvalid ? MISSING_RATING_MESSAGE : (RATING_NAMES[value - 1] ?? 'Tap a star')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  stars: { flexDirection: 'row', justifyContent: 'center' },
  star: {
    width: MIN_CONTROL_HEIGHT,
    height: MIN_CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
