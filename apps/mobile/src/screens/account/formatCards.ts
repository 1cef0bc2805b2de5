import {
  formatDate,
  formatPence,
  type Card,
  type Payment,
  type TravelcardDuration,
  type TravelcardTerms,
} from '@alight/core';
import dayjs from 'dayjs';

export const DURATION_NAMES: Record<TravelcardDuration, string> = {
  d7: '7-day',
  monthly: 'Monthly',
  annual: 'Annual',
};

export function formatMaskedNumber({ last4 }: Card): string {
  return `••••\u00A0${last4}`;
}

export function formatCardName(card: Card): string {
  return `${card.label} · ${formatMaskedNumber(card)}`;
}

/** Formats "1-3" with an en dash. */
export function formatZones(zones: string): string {
  return zones.replace('-', '–');
}

export function formatTravelcardName({
  duration,
  zones,
}: Pick<TravelcardTerms, 'duration' | 'zones'>): string {
  return `${DURATION_NAMES[duration]} · Zones ${formatZones(zones)}`;
}

export function formatDayAndMonth(date: string): string {
  return dayjs(date).format('D MMM');
}

/** Formats as "18 Jan – 17 Feb", with the years when they differ. */
export function formatDateRange({
  startDate,
  endDate,
}: Pick<TravelcardTerms, 'startDate' | 'endDate'>): string {
  const formatBound = dayjs(startDate).isSame(endDate, 'year') ? formatDayAndMonth : formatDate;
  return `${formatBound(startDate)} – ${formatBound(endDate)}`;
}

export function formatPaymentName({ amountPence, kind }: Payment): string {
  return `${formatPence(amountPence)} ${kind === 'topUp' ? 'top-up' : 'Travelcard'}`;
}

/** Formats as "Thursday 14 January". */
export function formatLongDay(date: string): string {
  return dayjs(date).format('dddd D MMMM');
}
