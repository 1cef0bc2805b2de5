import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { LineBar } from '../../components/LineBar';
import { MIN_CONTROL_HEIGHT, spacing } from '../../theme';
import { Pill, Pressable, Text, WrapRow } from '../../ui';
import type { StatusEntry } from './statusSections';

/** A line's reason can run to a paragraph, which its own screen shows in full. */
const MAX_REASON_LINE_COUNT = 4;

export function StatusRow({ subject, title, spokenTitle = title, pill, details }: StatusEntry) {
  const navigation = useNavigation();
  const isLine = 'lineId' in subject;

  return (
    <Pressable
      feedback="highlight"
      accessibilityLabel={[`${spokenTitle}, ${pill.label}`, ...details].join('. ')}
      onPress={() =>
        isLine
          ? navigation.navigate('LineStatus', subject)
          : navigation.navigate('Station', subject)
      }
      style={styles.row}
    >
      {isLine && <LineBar lineId={subject.lineId} />}
      <View style={styles.content}>
        <WrapRow gap={spacing.xs} style={styles.heading}>
          <Text variant="rowTitle" style={styles.title}>
            {title}
          </Text>
          <Pill {...pill} />
        </WrapRow>
        {details.length > 0 && (
          <Text variant="caption" numberOfLines={isLine ? MAX_REASON_LINE_COUNT : undefined}>
            {details.join('\n')}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_CONTROL_HEIGHT,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, gap: spacing.xxs, justifyContent: 'center' },
  heading: { justifyContent: 'space-between' },
  title: { flexShrink: 1 },
});
