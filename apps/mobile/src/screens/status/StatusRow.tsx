import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { joinSpokenSentences } from '../../components/joinParts';
import { LineBar } from '../../components/LineBar';
import { TitleWithPill } from '../../components/TitleWithPill';
import { MIN_CONTROL_HEIGHT, spacing, useTheme } from '../../theme';
import { Pill, Pressable, Text } from '../../ui';
import type { StatusEntry } from './statusSections';

/** A line's reason can run to a paragraph, which its own screen shows in full. */
const MAX_REASON_LINE_COUNT = 4;

export function StatusRow({ subject, title, spokenTitle = title, pill, details }: StatusEntry) {
  const navigation = useNavigation();
  const isLine = 'lineId' in subject;
  const maxLineCount = Math.ceil(MAX_REASON_LINE_COUNT * useTheme().fontScale);

  return (
    <Pressable
      feedback="highlight"
      accessibilityLabel={joinSpokenSentences([`${spokenTitle}, ${pill.label}`, ...details])}
      onPress={() =>
        isLine
          ? navigation.navigate('LineStatus', subject)
          : navigation.navigate('Station', subject)
      }
      style={styles.row}
    >
      {isLine && <LineBar lineId={subject.lineId} />}
      <View style={styles.content}>
        <TitleWithPill title={title} pill={<Pill {...pill} />} />
        {details.length > 0 && (
          <Text variant="caption" numberOfLines={isLine ? maxLineCount : undefined}>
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
  content: { flex: 1, gap: spacing.xs, justifyContent: 'center' },
});
