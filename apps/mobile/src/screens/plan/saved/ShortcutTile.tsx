import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { formatCount } from '../../../components/formatCount';
import { joinSpokenParts } from '../../../components/joinParts';
import { SHORTCUTS } from '../../../components/shortcuts';
import { useIsOnline } from '../../../queries/useIsOnline';
import { useJourneys } from '../../../queries/useJourneys';
import { buildJourneyRequest } from '../../../stores/plannedJourney';
import { updatePlannerForm } from '../../../stores/plannerFormStore';
import { useSavedLocationsStore, type ShortcutKind } from '../../../stores/savedLocationsStore';
import { useTravelOptions } from '../../../stores/useTravelOptions';
import { createThemedStyles, spacing, useTheme } from '../../../theme';
import { Card, Figure, IconCircle, Skeleton, Text } from '../../../ui';
import { useEndpoints } from '../form/useEndpoints';

/** Home or Work, with the journey time now from the form's origin, or else from the other one. */
export function ShortcutTile({ kind }: { kind: ShortcutKind }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const styles = useStyles();
  const { isLargeText, isNarrow } = useTheme();
  const otherKind = kind === 'home' ? 'work' : 'home';
  const to = useSavedLocationsStore((state) => state[kind]);
  const otherLocation = useSavedLocationsStore((state) => state[otherKind]);
  const formOrigin = useEndpoints().from;
  const from = formOrigin ?? otherLocation;
  const { requestOptions: options, isCustom } = useTravelOptions();
  const { data, isLoading, isError } = useJourneys(
    from && to
      ? { ...buildJourneyRequest({ from, to, when: null, options }), isCustom }
      : undefined,
  );

  const { label, icon } = SHORTCUTS[kind];
  const durationMin = isOnline && !isError ? data?.journeys[0]?.durationMin : undefined;
  const originText = formOrigin ? undefined : `from ${SHORTCUTS[otherKind].label}`;
  const durationParts =
    durationMin === undefined ? [] : [formatCount(durationMin, 'minute'), originText];

  function selectShortcut() {
    if (!to) navigation.navigate('Search', { purpose: kind });
    else updatePlannerForm(formOrigin ? { to } : { from, to });
  }

  return (
    <Card
      accessibilityLabel={to ? joinSpokenParts([label, to.name, ...durationParts]) : `Set ${label}`}
      onPress={selectShortcut}
      style={styles.tile}
    >
      <View style={styles.header}>
        {!isLargeText && (
          <IconCircle
            icon={icon}
            tone={to ? 'primary' : 'neutral'}
            size={isNarrow ? 32 : 40}
            shape="square"
          />
        )}
        {isLoading && <Skeleton width={52} height={20} />}
        {durationMin !== undefined && (
          <View style={styles.duration}>
            <Figure value={durationMin} unit="min" />
            {originText && <Text variant="caption">{originText}</Text>}
          </View>
        )}
      </View>
      <View>
        <Text variant="rowTitle">{label}</Text>
        <Text variant={to ? 'caption' : 'captionStrong'} color={to ? 'textSecondary' : 'primary'}>
          {to?.name ?? 'Add a place'}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  tile: {
    flexGrow: 1,
    flexDirection: isLargeText ? 'column-reverse' : 'column',
    gap: isLargeText ? 0 : spacing.sm,
    paddingVertical: 14,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  duration: isLargeText
    ? {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: spacing.sm,
      }
    : { flexShrink: 1, alignItems: 'flex-end' },
}));
