import type { z } from 'zod';

import { ValidationError } from './errors';

const MAX_REPORTED_ISSUE_COUNT = 3;
const MAX_MESSAGE_LENGTH = 500;

function formatIssue({ path, message }: z.core.$ZodIssue): string {
  return `${path.join('.') || 'body'}: ${message}`;
}

/** Parses a request's body, query or params. Throws a 400 whose message names the fields. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
    throw new ValidationError(issues.map(formatIssue).join('; ').slice(0, MAX_MESSAGE_LENGTH));
  }
  return result.data;
}
