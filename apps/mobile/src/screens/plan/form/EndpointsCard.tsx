import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Endpoint } from '../../../stores/journeyEndpoint';
import { MIN_CONTROL_HEIGHT, MIN_TOUCH_TARGET, spacing, useIsLargeText } from '../../../theme';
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
      <EndpointField purpose="from" endpoint={from} />
      <View style={styles.swapRow}>
        <Divider style={[styles.divider, !isLargeText && styles.indentedDivider]} />
        <IconButton
          icon="swap-vertical"
          accessibilityLabel="Swap from and to"
          onPress={swapEndpoints}
        />
      </View>
      <EndpointField purpose="to" endpoint={to} />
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
  card: { gap: 0, padding: 0, paddingRight: spacing.md },
  field: {
    minHeight: MIN_CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginRight: MIN_TOUCH_TARGET + spacing.sm,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  // The row overlaps both fields, so that only its 1 pt divider adds to the card's height.
  swapRow: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: (1 - MIN_TOUCH_TARGET) / 2,
    paddingLeft: spacing.lg,
    pointerEvents: 'box-none',
  },
  divider: { flex: 1 },
  indentedDivider: { marginLeft: ICON_SIZE + spacing.md },
  name: { flex: 1 },
  placeholder: { fontWeight: '400' },
});
