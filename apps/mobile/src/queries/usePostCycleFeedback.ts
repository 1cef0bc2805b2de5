import { postCycleFeedback, type CycleFeedbackRequest } from '@alight/core';
import { useMutation } from '@tanstack/react-query';

import { useServices } from '../services/Services';

export function usePostCycleFeedback() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (request: CycleFeedbackRequest) => postCycleFeedback(api, request),
  });
}
