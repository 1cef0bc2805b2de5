import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@alight/routing';
import { z } from 'zod';

/** `hh:mm` or `hh:mm:ss` from the start of the service date. The hour can exceed 23. */
export const serviceTimeColumn = z
  .string()
  .regex(/^\d{1,2}:[0-5]\d(:[0-5]\d)?$/, 'expected a time as hh:mm:ss');

export function parseServiceTime(time: string): number {
  const [hours, minutes, seconds = 0] = time.split(':');
  return Number(hours) * SECONDS_PER_HOUR + Number(minutes) * SECONDS_PER_MINUTE + Number(seconds);
}

export function formatServiceTime(serviceSeconds: number): string {
  const hours = Math.floor(serviceSeconds / SECONDS_PER_HOUR);
  const minutes = Math.floor((serviceSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
  const seconds = serviceSeconds % SECONDS_PER_MINUTE;
  const parts = seconds === 0 ? [hours, minutes] : [hours, minutes, seconds];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
