import { useCurrentLocation } from '../../../queries/useCurrentLocation';
import { useIsOnline } from '../../../queries/useIsOnline';
import { updatePlannerForm } from '../../../stores/plannerFormStore';
import { useSavedLocationsStore } from '../../../stores/savedLocationsStore';
import { spacing } from '../../../theme';
import { Banner, EqualWidthRow, ListRow, RowGroup, Section } from '../../../ui';
import { CurrentLocationRow } from '../../search/CurrentLocationRow';
import { useEndpoints } from '../form/useEndpoints';
import { SavedJourneys } from './SavedJourneys';
import { ShortcutTile } from './ShortcutTile';

const MAX_VISIBLE_RECENT_COUNT = 5;

/** What the Plan tab shows until both endpoints are known. */
export function PlanSuggestions() {
  const isOnline = useIsOnline();
  const { from, to } = useEndpoints();
  const { isAvailable: isLocationAvailable } = useCurrentLocation();
  const missingField = to ? 'from' : 'to';
  const recentLocations = useSavedLocationsStore((state) => state.recentLocations)
    .filter(({ id }) => id !== from?.id && id !== to?.id)
    .slice(0, MAX_VISIBLE_RECENT_COUNT);

  return (
    <>
      {!isOnline && (
        <Banner icon="wifi-off" title="You're offline." message="Connect to plan a journey." />
      )}
      {missingField === 'from' && isLocationAvailable && (
        <RowGroup>
          <CurrentLocationRow
            title="Start from current location"
            onLocated={() => updatePlannerForm({ from: null })}
          />
        </RowGroup>
      )}
      {missingField === 'to' && (
        <EqualWidthRow gap={spacing.md}>
          <ShortcutTile kind="home" />
          <ShortcutTile kind="work" />
        </EqualWidthRow>
      )}
      <SavedJourneys />
      {recentLocations.length > 0 && (
        <Section variant="section" title="Recent">
          <RowGroup>
            {recentLocations.map((location) => (
              <ListRow
                key={location.id}
                icon="clock"
                iconColor="textSecondary"
                title={location.name}
                subtitle={location.description}
                onPress={() => updatePlannerForm({ [missingField]: location })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
