import {
  formatPence,
  getLondonDate,
  getTravelcardEndDate,
  getTravelcardPrice,
  hasDateOverlap,
  listTravelcardStartDates,
  MS_PER_MINUTE,
  OFFERED_TRAVELCARD_ZONES,
  travelcardDurationSchema,
  type Instant,
  type Travelcard,
  type TravelcardSelection,
  type TravelcardZones,
} from '@alight/core';
import { useState } from 'react';

import type { ScreenProps } from '../../../navigation/types';
import { useNow } from '../../../queries/useNow';
import { Banner, Card, Section, SegmentedControl, ValueRow } from '../../../ui';
import { CardLoader, type LoadedCardProps } from '../cards/CardLoader';
import { DURATION_NAMES, formatDateRange, formatZones } from '../formatCards';
import { ChoiceGrid } from './ChoiceGrid';
import { PendingPaymentBanners } from './PendingPaymentBanners';
import { PurchaseLayout } from './PurchaseLayout';
import { StartDatePicker } from './StartDatePicker';
import { TravelcardAdviceBanner } from './TravelcardAdviceBanner';
import { useConflictingPayments } from './useConflictingPayments';

const TITLE = 'Buy a Travelcard';

const ZONE_OPTIONS = OFFERED_TRAVELCARD_ZONES.map((zones: TravelcardZones) => ({
  value: zones,
  label: formatZones(zones),
  accessibilityLabel: `Zones ${zones.replace('-', ' to ')}`,
}));

const DURATION_OPTIONS = travelcardDurationSchema.options.map((duration) => ({
  value: duration,
  label: DURATION_NAMES[duration],
}));

/** Starts at the first date that no Travelcard covers, if there is one, to preselect a renewal. */
function listStartDates(travelcards: Travelcard[], now: Instant): string[] {
  const dates = listTravelcardStartDates(now);
  const firstIndex = dates.findIndex((date) =>
    travelcards.every(({ startDate, endDate }) => date < startDate || date > endDate),
  );
  return dates.slice(Math.max(firstIndex, 0));
}

export function TravelcardPurchaseScreen({ route }: ScreenProps<'TravelcardPurchase'>) {
  return <CardLoader cardId={route.params.cardId} title={TITLE} component={TravelcardForm} />;
}

function TravelcardForm({ card, travelcards, pendingPayments }: LoadedCardProps) {
  const now = useNow(MS_PER_MINUTE);
  const todayDate = getLondonDate(now);
  const startDates = listStartDates(travelcards, now);
  const [selection, setSelection] = useState<TravelcardSelection>({
    zones: '1-2',
    duration: 'd7',
    startDate: startDates[0] ?? todayDate,
  });
  const updateSelection = (changes: Partial<TravelcardSelection>) =>
    setSelection({ ...selection, ...changes });

  const terms = {
    ...selection,
    endDate: getTravelcardEndDate(selection.startDate, selection.duration),
  };
  const purchase = {
    cardId: card.id,
    amountPence: getTravelcardPrice(selection),
    travelcard: selection,
  };
  const conflictingPayments = useConflictingPayments(purchase, pendingPayments);
  const pendingTravelcards = conflictingPayments.flatMap(({ travelcard }) => travelcard ?? []);
  const overlappingTravelcard = [...travelcards, ...pendingTravelcards].find((travelcard) =>
    hasDateOverlap(travelcard, terms),
  );

  return (
    <PurchaseLayout
      title={TITLE}
      card={card}
      purchase={purchase}
      description={`This puts a Travelcard for zones ${formatZones(terms.zones)} on ${card.label}, valid ${formatDateRange(terms)}.`}
      invalidReason={overlappingTravelcard && 'Choose other dates'}
    >
      <Section title="Zones">
        <ChoiceGrid
          accessibilityLabel="Zones"
          options={ZONE_OPTIONS}
          value={selection.zones}
          onChange={(zones) => updateSelection({ zones })}
        />
      </Section>
      <Section title="Duration">
        <SegmentedControl
          role="radio"
          accessibilityLabel="Duration"
          options={DURATION_OPTIONS}
          value={selection.duration}
          onChange={(duration) => updateSelection({ duration })}
        />
      </Section>
      <StartDatePicker
        dates={startDates}
        todayDate={todayDate}
        value={selection.startDate}
        onChange={(startDate) => updateSelection({ startDate })}
      />
      {overlappingTravelcard && (
        <Banner
          isAnnounced
          tone="warning"
          title={`You have a Travelcard for ${formatDateRange(overlappingTravelcard)}.`}
          message="Choose dates that don't overlap it."
        />
      )}
      <Card>
        <ValueRow label="Valid" value={formatDateRange(terms)} />
        <ValueRow label="Zones" value={formatZones(terms.zones)} />
        <ValueRow label="Price" value={formatPence(purchase.amountPence)} isEmphasized />
      </Card>
      {!overlappingTravelcard && <TravelcardAdviceBanner cardId={card.id} selection={selection} />}
      <PendingPaymentBanners payments={conflictingPayments} />
    </PurchaseLayout>
  );
}
