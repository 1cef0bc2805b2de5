import type { MutateOptions, UseMutationResult } from '@tanstack/react-query';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Returns a handler that validates `form` and starts `mutation`, unless it is already running. */
export function createSubmitHandler<
  Input extends FieldValues,
  Output extends Variables,
  Variables,
  Data,
>(
  form: UseFormReturn<Input, unknown, Output>,
  mutation: UseMutationResult<Data, Error, Variables>,
  options?: MutateOptions<Data, Error, Variables>,
): () => void {
  return () => {
    if (!mutation.isPending) {
      void form.handleSubmit((values) => mutation.mutate(values, options))();
    }
  };
}
