import { formatPence, type Card } from '@alight/core';

import { useRemoveCard } from '../../../queries/account/cardMutations';
import { ConfirmDialog, useToast } from '../../../ui';
import { useErrorToast } from '../useErrorToast';
import { useOpenAccountTab } from '../useOpenAccountTab';

function describeRemoval({ balancePence }: Card): string {
  return balancePence === null
    ? 'You can still travel with it, but its journeys will no longer show here.'
    : `Its ${formatPence(balancePence)} balance and any Travelcards stay on the card. If you add it again, we may ask where its last journey started.`;
}

export function RemoveCardDialog({ card, onClose }: { card: Card; onClose: () => void }) {
  const openAccountTab = useOpenAccountTab();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast("We couldn't remove the card.");
  const mutation = useRemoveCard({
    onSuccess: () => {
      showToast({ icon: 'check', message: `${card.label} has been removed.` });
      openAccountTab();
    },
    onError: (error) => {
      onClose();
      showErrorToast(error);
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
