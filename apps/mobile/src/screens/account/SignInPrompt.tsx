import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText } from '../../theme';
import { Button, EqualWidthRow, IconCircle, Text, type IconName } from '../../ui';
import { CardSurface, CardText } from './cards/CardSurface';

const BENEFITS: { icon: IconName; title: string; description: string }[] = [
  {
    icon: 'plus-circle',
    title: 'Top up anywhere',
    description: 'Credit and Travelcards, with no queue.',
  },
  {
    icon: 'list',
    title: 'See every journey',
    description: 'Eight weeks of fares, for bank cards too.',
  },
  {
    icon: 'trending-down',
    title: 'Pay less',
    description: 'Follow your caps and compare Travelcards.',
  },
];

export function SignInPrompt() {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  return (
    <>
      <CardSurface gradient="blue" title="Alight" icon="contactless-payment">
        <CardText variant="title">{'All your cards,\nin one place'}</CardText>
      </CardSurface>
      <EqualWidthRow>
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
        <Button
          label="Create account"
          variant="secondary"
          onPress={() => navigation.navigate('CreateAccount')}
        />
      </EqualWidthRow>
      <View style={styles.benefits}>
        {BENEFITS.map(({ icon, title, description }) => (
          <View key={title} accessible style={styles.benefit}>
            {!isLargeText && <IconCircle icon={icon} tone="primary" shape="square" />}
            <View style={styles.benefitText}>
              <Text variant="rowTitle">{title}</Text>
              <Text variant="caption">{description}</Text>
            </View>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: 20, paddingTop: spacing.lg },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});
