export const PENCE_PER_POUND = 100;

/** Formats as "£1,788.00", or "−£1.20" for a negative amount. */
export function formatPence(amountPence: number): string {
  const pounds = (Math.abs(amountPence) / PENCE_PER_POUND).toFixed(2);
  return `${amountPence < 0 ? '−' : ''}£${pounds.replace(/\B(?=(\d{3})+\.)/g, ',')}`;
}

/** Formats to the nearest whole pound: "£10". */
export function formatPounds(amountPence: number): string {
  const roundedPence = Math.round(amountPence / PENCE_PER_POUND) * PENCE_PER_POUND;
  return formatPence(roundedPence).replace('.00', '');
}

export function sumPence(amountsPence: readonly number[]): number {
  return amountsPence.reduce((totalPence, amountPence) => totalPence + amountPence, 0);
}
