import { deleteAccountFormSchema, formatPence, sumPence, type Account } from '@alight/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useAccount } from '../../../queries/account/useAccount';
import { useDeleteAccount } from '../../../queries/account/useDeleteAccount';
import { Banner, Button, FormTextField, Screen, Text, useToast } from '../../../ui';
import { AccountQueryFallback, findVisibleData } from '../AccountQueryFallback';
import { createSubmitHandler } from '../createSubmitHandler';
import { ErrorBanner } from '../ErrorBanner';
import { PendingPaymentBanners } from '../payments/PendingPaymentBanners';
import { useOpenAccountTab } from '../useOpenAccountTab';
import { useUnmountedErrorToast } from '../useUnmountedErrorToast';
import { CURRENT_PASSWORD_INPUT_PROPS } from './inputProps';

const TITLE = 'Delete account';

export function DeleteAccountScreen() {
  const accountQuery = useAccount();
  const account = findVisibleData(accountQuery);

  return account ? (
    <DeleteAccountForm account={account} />
  ) : (
    <Screen title={TITLE}>
      <AccountQueryFallback query={accountQuery} errorTitle="We couldn't load your account" />
    </Screen>
  );
}

function DeleteAccountForm({ account }: { account: Account }) {
  const openAccountTab = useOpenAccountTab();
  const { showToast } = useToast();
  const form = useForm({
    resolver: zodResolver(deleteAccountFormSchema),
    defaultValues: { password: '' },
  });
  const mutation = useDeleteAccount({
    onSuccess: () => {
      showToast({ icon: 'check', message: 'Your account has been deleted.' });
      openAccountTab();
    },
    onError: useUnmountedErrorToast("We couldn't confirm that your account was deleted."),
  });
  const submitForm = createSubmitHandler(form, mutation, {
    fieldsByErrorCode: { wrongPassword: 'password' },
  });

  const balancePence = sumPence(account.cards.map((card) => Math.max(card.balancePence ?? 0, 0)));
  const hasTravelcard = account.travelcards.some(({ state }) => state !== 'expired');
  const hasPendingPayment = account.pendingPayments.length > 0;

  return (
    <Screen
      title={TITLE}
      subtitle={account.user.email}
      footer={
        <Button
          variant="destructive"
          label={TITLE}
          isDisabled={hasPendingPayment}
          isLoading={mutation.isPending}
          onPress={submitForm}
        />
      }
    >
      <Text>
        This deletes your account and unlinks your cards. It cannot be undone. Your journey history
        is erased after 8 weeks.
      </Text>
      {balancePence > 0 && (
        <Banner
          tone="warning"
          title={`You still have ${formatPence(balancePence)} of credit.`}
          message="It stays on your cards and is not refunded."
        />
      )}
      {hasTravelcard && (
        <Banner
          tone="warning"
          title="You still have a Travelcard."
          message="It stays on its card and is not refunded."
        />
      )}
      {hasPendingPayment ? (
        <Banner
          tone="error"
          title="A payment is still in progress."
          message="You can delete your account when it has finished."
        />
      ) : (
        <FormTextField
          control={form.control}
          name="password"
          label="Password"
          hint="Enter your password to confirm."
          {...CURRENT_PASSWORD_INPUT_PROPS}
          returnKeyType="done"
        />
      )}
      <PendingPaymentBanners payments={account.pendingPayments} />
      <ErrorBanner error={mutation.error} />
    </Screen>
  );
}
