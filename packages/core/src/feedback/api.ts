import type { ApiClient } from '../http';
import { cycleFeedbackResponseSchema, type CycleFeedbackRequest } from './schemas';

export function postCycleFeedback(api: ApiClient, request: CycleFeedbackRequest) {
  return api.postJson('/postCycleFeedback', request, cycleFeedbackResponseSchema);
}
