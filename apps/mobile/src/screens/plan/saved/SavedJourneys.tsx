import { getRouteKey } from '../../../stores/plannedJourney';
import { useSavedJourneysStore } from '../../../stores/savedJourneysStore';
import { ListRow, RowGroup, Section } from '../../../ui';
import { StoredJourneyCard } from './StoredJourneyCard';

/** The journeys that open offline: the saved ones and the last one opened. */
export function SavedJourneys() {
  const { savedJourneys, lastOpenedJourney } = useSavedJourneysStore();
  const isLastOpenedUnsaved =
    lastOpenedJourney && !savedJourneys.map(getRouteKey).includes(getRouteKey(lastOpenedJourney));

  return (
    <>
      <Section variant="section" title="Saved journeys">
        {savedJourneys.map((saved) => (
          <StoredJourneyCard key={getRouteKey(saved)} stored={saved} />
        ))}
        {savedJourneys.length === 0 && (
          <RowGroup>
            <ListRow
              icon="bookmark"
              iconColor="textSecondary"
              title="Nothing saved yet"
              subtitle="Save a journey to read it with no signal, and to see when a delay or lift fault affects it."
            />
          </RowGroup>
        )}
      </Section>
      {isLastOpenedUnsaved && (
        <Section variant="section" title="Last opened">
          <StoredJourneyCard stored={lastOpenedJourney} />
        </Section>
      )}
    </>
  );
}
