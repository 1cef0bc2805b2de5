import type { Travelcard } from '@alight/core';

import type { Tone } from '../../../theme';
import { ListRow, Pill, RowGroup, Section, Text } from '../../../ui';
import { formatDateRange, formatTravelcardName } from '../formatCards';

export const COLLECTION_MESSAGE = 'To collect your Travelcard, touch in from its start date.';

const STATE_PILLS: Record<Travelcard['state'], { label: string; tone: Tone }> = {
  pendingCollection: { label: 'Ready to collect', tone: 'warning' },
  active: { label: 'Active', tone: 'success' },
  expired: { label: 'Expired', tone: 'neutral' },
};

export function TravelcardSection({ travelcards }: { travelcards: Travelcard[] }) {
  return (
    <Section title="Travelcards">
      <RowGroup>
        {travelcards.map((travelcard) => {
          const name = formatTravelcardName(travelcard);
          const dateRange = formatDateRange(travelcard);
          const pill = STATE_PILLS[travelcard.state];
          return (
            <ListRow
              key={travelcard.id}
              icon="calendar"
              title={name}
              subtitle={dateRange}
              trailing={<Pill {...pill} />}
              accessibilityLabel={`${name}, ${dateRange}, ${pill.label}`}
            />
          );
        })}
      </RowGroup>
      {travelcards.some(({ state }) => state === 'pendingCollection') && (
        <Text variant="caption">{COLLECTION_MESSAGE}</Text>
      )}
    </Section>
  );
}
