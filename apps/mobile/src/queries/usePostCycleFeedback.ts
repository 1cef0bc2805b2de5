import { postCycleFeedback, type CycleFeedbackRequest } from '@alight/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import uuid from 'react-native-uuid';

import { useServices } from '../services/Services';

export function usePostCycleFeedback() {
  const { api } = useServices();
  // A retry after a lost response is stored once.
  const [idempotencyKey] = useState(() => uuid.v4());
  return useMutation({
    mutationFn: (request: CycleFeedbackRequest) =>
      postCycleFeedback(api, { ...request, idempotencyKey }),
  });
}
