import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText } from '../../../theme';
import { Icon, Text } from '../../../ui';
import type { StepNote } from './accessNotes';

interface NoteRowProps {
  note: StepNote;
  /** `large` is for reading on the move. */
  size?: 'regular' | 'large';
}

export function NoteRow({ note: { icon, text, details = [] }, size = 'regular' }: NoteRowProps) {
  const isLargeText = useIsLargeText();
  const variant = size === 'large' ? 'body' : 'caption';
  const isEmphasized = size === 'large' || details.length > 0;
  return (
    <View accessible accessibilityLabel={[text, ...details].join('. ')} style={styles.row}>
      {!isLargeText && <Icon name={icon} size={size === 'large' ? 20 : 17} color="textSecondary" />}
      <View style={styles.text}>
        <Text variant={variant} color={isEmphasized ? 'textPrimary' : 'textSecondary'}>
          {text}
        </Text>
        {details.map((detail, detailIndex) => (
          <Text key={detailIndex} variant={variant} color="textSecondary">
            {detail}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
