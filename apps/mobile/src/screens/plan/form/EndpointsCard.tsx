import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Endpoint } from '../../../stores/journeyEndpoint';
import { MIN_CONTROL_HEIGHT, spacing, useIsLargeText } from '../../../theme';
import { Card, Divider, Icon, IconButton, Pressable, Text } from '../../../ui';
import { useEndpoints } from './useEndpoints';

const ICON_SIZE = 16;

const FIELDS = {
  from: { label: 'From', placeholder: 'Where from?', icon: 'circle', iconColor: 'textPrimary' },
  to: { label: 'To', placeholder: 'Where to?', icon: 'map-pin', iconColor: 'primary' },
} as const;

export function EndpointsCard() {
  const { from, to, swapEndpoints } = useEndpoints();
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <View style={styles.fields}>
        <EndpointField purpose="from" endpoint={from} />
        <View style={isLargeText ? styles.wideDivider : styles.divider}>
          <Divider />
        </View>
        <EndpointField purpose="to" endpoint={to} />
      </View>
      <IconButton
        icon="swap-vertical"
        accessibilityLabel="Swap from and to"
        onPress={swapEndpoints}
      />
    </Card>
  );
}

function EndpointField({
  purpose,
  endpoint,
}: {
  purpose: keyof typeof FIELDS;
  endpoint: Endpoint | null;
}) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { label, placeholder, icon, iconColor } = FIELDS[purpose];
  return (
    <Pressable
      accessibilityLabel={endpoint ? `${label} ${endpoint.name}` : placeholder}
      accessibilityHint="Opens search"
      onPress={() => navigation.navigate('Search', { purpose })}
      style={styles.field}
    >
      {!isLargeText && <Icon name={icon} size={ICON_SIZE} color={iconColor} />}
      <Text
        variant="rowTitle"
        color={endpoint ? 'textPrimary' : 'textSecondary'}
        style={[styles.name, !endpoint && styles.placeholder]}
      >
        {endpoint?.name ?? placeholder}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: spacing.md },
  fields: { flex: 1 },
  field: {
    minHeight: MIN_CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  divider: { paddingLeft: spacing.lg + ICON_SIZE + spacing.md },
  wideDivider: { paddingLeft: spacing.lg },
  name: { flex: 1 },
  placeholder: { fontWeight: '400' },
});
