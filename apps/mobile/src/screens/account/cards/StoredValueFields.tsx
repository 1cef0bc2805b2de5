import { CARD_NUMBER_LENGTH, type addCardFormSchema } from '@alight/core';
import { useController, type UseFormReturn } from 'react-hook-form';
import { formatWithMask, type Mask } from 'react-native-mask-input';
import type { z } from 'zod';

import { Banner, FormTextField, TextField } from '../../../ui';
import { NEXT_FIELD_INPUT_PROPS } from '../auth/inputProps';

const DIGIT_GROUP = [/\d/, /\d/, /\d/, /\d/];
// The fourth group lets validation reject a pasted bank card number, which would otherwise be
// truncated to a valid length.
const CARD_NUMBER_MASK: Mask = [
  ...DIGIT_GROUP,
  ' ',
  ...DIGIT_GROUP,
  ' ',
  ...DIGIT_GROUP,
  ' ',
  ...DIGIT_GROUP,
];

interface StoredValueFieldsProps {
  form: UseFormReturn<z.infer<typeof addCardFormSchema>>;
  isVerificationRequired: boolean;
  onCardNumberChange: () => void;
  onSubmit: () => void;
}

export function StoredValueFields({
  form,
  isVerificationRequired,
  onCardNumberChange,
  onSubmit,
}: StoredValueFieldsProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name: 'cardNumber' });

  function changeCardNumber(text: string) {
    onChange(formatWithMask({ text, mask: CARD_NUMBER_MASK }).masked.trim());
    form.setValue('lastJourneyStart', '');
    onCardNumberChange();
  }

  return (
    <>
      <TextField
        ref={ref}
        label="Card number"
        hint={`The ${CARD_NUMBER_LENGTH} digits printed on your travel card.`}
        error={error?.message}
        placeholder="0000 0000 0000"
        inputMode="numeric"
        autoComplete="off"
        {...NEXT_FIELD_INPUT_PROPS}
        value={value}
        onChangeText={changeCardNumber}
        onBlur={onBlur}
        onSubmitEditing={() => form.setFocus('label')}
      />
      <FormTextField
        control={form.control}
        name="label"
        label="Card name (optional)"
        hint="For example, Commute."
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
      {isVerificationRequired && (
        <>
          <Banner
            isAnnounced
            tone="primary"
            icon="shield"
            title="This card has been used."
            message="Answer one question to show that it's yours."
          />
          <FormTextField
            control={form.control}
            name="lastJourneyStart"
            label="Where did its last journey start?"
            hint="A station, or a bus route number."
            autoFocus
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={onSubmit}
          />
        </>
      )}
    </>
  );
}
