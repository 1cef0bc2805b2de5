import { StyleSheet, View } from 'react-native';

import appConfig from '../../../app.json';
import { AppMark } from '../../components/AppMark';
import { spacing } from '../../theme';
import { Screen, Section, Text } from '../../ui';
import { DATA_CREDITS } from './dataCredits';
import { TopicList } from './TopicList';

export function AboutScreen() {
  return (
    <Screen title="About">
      <View accessible style={styles.identity}>
        <AppMark size={72} />
        <Text variant="title" style={styles.name}>
          Alight
        </Text>
        <Text variant="caption">Version {appConfig.expo.version}</Text>
      </View>
      <Text color="textSecondary" align="center">
        Alight is not endorsed by Transport for London, National Rail or any other publisher of its
        data.
      </Text>
      <Section title="Data credits">
        <TopicList topics={DATA_CREDITS} />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: spacing.md },
  name: { marginTop: spacing.md },
});
