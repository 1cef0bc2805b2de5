import type { MutateOptions, UseMutationResult } from '@tanstack/react-query';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { describeAccountError, findErrorCode } from './describeAccountError';

interface FieldErrorOptions<Input extends FieldValues> {
  /** An error with one of these codes moves from `mutation` to that field, which takes focus. */
  fieldsByErrorCode?: Record<string, FieldPath<Input>>;
}

/** Returns a handler that validates `form` and starts `mutation`, unless it is already running. */
export function createSubmitHandler<
  Input extends FieldValues,
  Output extends Variables,
  Variables,
  Data,
>(
  form: UseFormReturn<Input, unknown, Output>,
  mutation: UseMutationResult<Data, Error, Variables>,
  {
    fieldsByErrorCode = {},
    ...callbacks
  }: Omit<MutateOptions<Data, Error, Variables>, 'onSettled'> &
    FieldErrorOptions<NoInfer<Input>> = {},
): () => void {
  function moveErrorToField(_data: unknown, error: Error | null) {
    const fieldName = fieldsByErrorCode[findErrorCode(error) ?? ''];
    if (fieldName) {
      mutation.reset();
      form.setError(fieldName, { message: describeAccountError(error) }, { shouldFocus: true });
    }
  }

  return () => {
    if (!mutation.isPending) {
      void form.handleSubmit((values) =>
        mutation.mutate(values, { ...callbacks, onSettled: moveErrorToField }),
      )();
    }
  };
}
