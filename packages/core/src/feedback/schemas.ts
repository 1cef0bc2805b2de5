import { z } from 'zod';

import { dateTimeSchema } from '../time';

export const MAX_FEEDBACK_COMMENT_LENGTH = 500;
const MAX_FEEDBACK_RATING = 5;

export const cycleIssueSchema = z.enum(['unsafe', 'wrongTurn', 'closed', 'other']);
export type CycleIssue = z.infer<typeof cycleIssueSchema>;

const feedbackFieldsSchema = z.object({
  journeyHash: z.string().min(1).max(128),
  rating: z.int().min(1).max(MAX_FEEDBACK_RATING),
  issue: cycleIssueSchema,
  comment: z.string().trim().max(MAX_FEEDBACK_COMMENT_LENGTH).default(''),
});

export const cycleFeedbackRequestSchema = feedbackFieldsSchema.extend({
  /** A retry with the same key replaces the feedback that the first attempt stored. */
  idempotencyKey: z.uuid().optional(),
});
export type CycleFeedbackRequest = z.infer<typeof cycleFeedbackRequestSchema>;

const cycleFeedbackSchema = feedbackFieldsSchema.extend({
  id: z.string(),
  createdAt: dateTimeSchema,
});
export type CycleFeedback = z.infer<typeof cycleFeedbackSchema>;

export const cycleFeedbackResponseSchema = z.object({ feedback: cycleFeedbackSchema });
export type CycleFeedbackResponse = z.infer<typeof cycleFeedbackResponseSchema>;
