/** Formats "4 min" with a no-break space, so that a line cannot end between `value` and `unit`. */
export function formatQuantity(value: number, unit: 'min' | 'mm'): string {
  return `${value}\u00A0${unit}`;
}
