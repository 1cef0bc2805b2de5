import { renameCardFormSchema, type Card } from '@alight/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useRenameCard } from '../../../queries/account/cardMutations';
import { Button, FormTextField, ModalSheet } from '../../../ui';
import { createSubmitHandler } from '../createSubmitHandler';
import { ErrorBanner } from '../ErrorBanner';
import { useUnmountedErrorToast } from '../useUnmountedErrorToast';

export function RenameCardSheet({ card, onClose }: { card: Card; onClose: () => void }) {
  const form = useForm({
    resolver: zodResolver(renameCardFormSchema),
    defaultValues: { label: card.label },
  });
  const mutation = useRenameCard(card.id, {
    onError: useUnmountedErrorToast("We couldn't confirm the new name."),
  });
  const submitForm = createSubmitHandler(form, mutation, { onSuccess: onClose });

  return (
    <ModalSheet
      isVisible
      title="Rename card"
      onClose={onClose}
      footer={<Button label="Save" isLoading={mutation.isPending} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="label"
        label="Card name"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={mutation.error} />
    </ModalSheet>
  );
}
