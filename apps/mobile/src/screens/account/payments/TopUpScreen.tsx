import {
  findTopUpViolation,
  formatPence,
  formatPounds,
  getMaxTopUpPence,
  MAX_BALANCE_PENCE,
  MAX_TOP_UP_PENCE,
  MIN_TOP_UP_PENCE,
  parsePounds,
  PENCE_PER_POUND,
  sumPendingTopUps,
  TOP_UP_PRESETS_PENCE,
  type TopUpBalance,
  type TopUpViolation,
} from '@alight/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { Banner, Card, Text, TextField, ValueRow } from '../../../ui';
import { CardLoader, type LoadedCardProps } from '../cards/CardLoader';
import { BALANCE_LIMIT_MESSAGE } from '../describeAccountError';
import { ChoiceGrid } from './ChoiceGrid';
import { PendingPaymentBanners } from './PendingPaymentBanners';
import { PurchaseLayout } from './PurchaseLayout';
import { useConflictingPayments } from './useConflictingPayments';

const MAX_AMOUNT_TEXT_LENGTH = 8;
const AMOUNT_RANGE = `${formatPounds(MIN_TOP_UP_PENCE)} to ${formatPounds(MAX_TOP_UP_PENCE)}`;
const OVER_LIMIT_REASON = `Over the ${formatPounds(MAX_BALANCE_PENCE)} limit`;
const PRESET_OPTIONS = TOP_UP_PRESETS_PENCE.map((value: number) => ({
  value,
  label: formatPounds(value),
}));

const AMOUNT_ERRORS: Partial<Record<TopUpViolation, string>> = {
  notWholePounds: 'Enter a whole number of pounds.',
  outOfRange: `Enter an amount from ${AMOUNT_RANGE}.`,
};

function formatAmount(amountPence: number): string {
  if (Number.isNaN(amountPence)) return formatPounds(0);
  return amountPence % PENCE_PER_POUND === 0 ? formatPounds(amountPence) : formatPence(amountPence);
}

function describeMaxTopUp(balance: TopUpBalance): string {
  const maxTopUpPence = getMaxTopUpPence(balance);
  return maxTopUpPence >= MIN_TOP_UP_PENCE
    ? `You can add up to ${formatPounds(maxTopUpPence)}.`
    : 'Use some of your credit before you top up again.';
}

export function TopUpScreen({ route }: ScreenProps<'TopUp'>) {
  return <CardLoader cardId={route.params.cardId} title="Top up" component={TopUpForm} />;
}

function TopUpForm({ card, pendingPayments }: LoadedCardProps) {
  const [presetPence, setPresetPence] = useState<number>(TOP_UP_PRESETS_PENCE[0]);
  const [amountText, setAmountText] = useState('');
  const [isFieldFocused, setIsFieldFocused] = useState(false);

  const amountPence = amountText.trim() === '' ? presetPence : parsePounds(amountText);
  const purchase = { cardId: card.id, amountPence, travelcard: null };
  const conflictingPayments = useConflictingPayments(purchase, pendingPayments);
  const balance = {
    balancePence: card.balancePence ?? 0,
    pendingPence: sumPendingTopUps(conflictingPayments, card.id),
  };
  const violation = findTopUpViolation(amountPence, balance);
  const amountError = violation && AMOUNT_ERRORS[violation];
  const isOverLimit = violation === 'balanceLimitExceeded';

  function selectPreset(selectedPence: number) {
    setPresetPence(selectedPence);
    setAmountText('');
  }

  return (
    <PurchaseLayout
      title="Top up"
      card={card}
      purchase={purchase}
      description={`This tops up ${card.label}.`}
      isKeyboardOpen={isFieldFocused}
      invalidReason={violation && (isOverLimit ? OVER_LIMIT_REASON : 'Check the amount')}
    >
      <View accessible style={styles.amount}>
        <Text variant="overline">Amount</Text>
        <Text
          numberOfLines={1}
          variant="display"
          color={amountError ? 'textSecondary' : 'textPrimary'}
        >
          {formatAmount(amountPence)}
        </Text>
      </View>
      <ChoiceGrid
        accessibilityLabel="Amount"
        options={PRESET_OPTIONS}
        value={amountPence}
        onChange={selectPreset}
      />
      <TextField
        label="Another amount"
        placeholder={AMOUNT_RANGE}
        inputMode="numeric"
        returnKeyType="done"
        maxLength={MAX_AMOUNT_TEXT_LENGTH}
        value={amountText}
        onChangeText={setAmountText}
        onFocus={() => setIsFieldFocused(true)}
        onBlur={() => setIsFieldFocused(false)}
        error={amountError}
      />
      {isOverLimit && (
        <Banner
          isAnnounced
          tone="error"
          title={BALANCE_LIMIT_MESSAGE}
          message={describeMaxTopUp(balance)}
        />
      )}
      <Card>
        <ValueRow label="Current balance" value={formatPence(balance.balancePence)} />
        {balance.pendingPence > 0 && (
          <ValueRow label="Pending top-ups" value={formatPence(balance.pendingPence)} />
        )}
        {!amountError && (
          <ValueRow
            label="After top-up"
            value={formatPence(balance.balancePence + balance.pendingPence + amountPence)}
            color={isOverLimit ? 'error' : undefined}
          />
        )}
      </Card>
      <PendingPaymentBanners payments={conflictingPayments} />
    </PurchaseLayout>
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
});
