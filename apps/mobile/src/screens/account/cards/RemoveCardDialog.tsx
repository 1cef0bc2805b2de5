import { formatPence, type Card } from '@alight/core';

import { useRemoveCard } from '../../../queries/account/cardMutations';
import { isDefiniteRefusal } from '../../../queries/account/isDefiniteRefusal';
import { ConfirmDialog, useToast } from '../../../ui';
import { useErrorToast } from '../useErrorToast';
import { useOpenAccountTab } from '../useOpenAccountTab';

function describeRemoval({ balancePence }: Card): string {
  return balancePence === null
    ? 'You can still travel with it, but its journeys will no longer show here.'
    : `Its ${formatPence(balancePence)} balance and any Travelcards stay on the card.`;
}

export function RemoveCardDialog({ card, onClose }: { card: Card; onClose: () => void }) {
  const openAccountTab = useOpenAccountTab();
  const { showToast } = useToast();
  const showRefusalToast = useErrorToast("We couldn't remove the card.");
  const showFailureToast = useErrorToast("We couldn't confirm that the card was removed.");
  const mutation = useRemoveCard({
    onSuccess: () => {
      showToast({ icon: 'check', message: `${card.label} has been removed.` });
      openAccountTab();
    },
    onError: (error) => {
      onClose();
      if (isDefiniteRefusal(error)) showRefusalToast(error);
      else showFailureToast(error);
    },
  });

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={`Remove ${card.label}?`}
      message={describeRemoval(card)}
      confirmLabel="Remove"
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate(card.id)}
      onCancel={onClose}
    />
  );
}
