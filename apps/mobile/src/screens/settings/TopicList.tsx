import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText } from '../../theme';
import { Icon, RowGroup, Text, type IconName } from '../../ui';

export interface Topic {
  icon?: IconName;
  title: string;
  paragraphs: string[];
}

export function TopicList({ topics }: { topics: Topic[] }) {
  const isLargeText = useIsLargeText();

  return (
    <RowGroup>
      {topics.map(({ icon, title, paragraphs }) => (
        <View key={title} style={styles.topic}>
          {icon && !isLargeText && <Icon name={icon} color="primary" />}
          <View style={styles.text}>
            <Text role="heading" variant="rowTitle">
              {title}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} variant="callout" color="textSecondary">
                {paragraph}
              </Text>
            ))}
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1, gap: 6 },
});
