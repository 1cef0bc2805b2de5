import {
  LEVEL_GAP_MM,
  LEVEL_STEP_MM,
  MAX_PERSONAL_LIMIT_MM,
  type TravelOptions,
} from '@alight/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { joinDetails } from '../../../components/joinParts';
import { Banner, Button, FormTextField, ListRow, ModalSheet } from '../../../ui';

type BoardingLimits = Pick<TravelOptions, 'maxGapMm' | 'maxStepMm'>;

const limitTextSchema = z
  .string()
  .trim()
  .regex(/^(\d+\s*(mm)?)?$/i, 'Enter a whole number of millimetres.')
  .transform((text) => (text === '' ? undefined : parseInt(text, 10)))
  .pipe(
    z.number().max(MAX_PERSONAL_LIMIT_MM, `Enter ${MAX_PERSONAL_LIMIT_MM} mm or less.`).optional(),
  );

const limitsFormSchema = z.object({ maxGapMm: limitTextSchema, maxStepMm: limitTextSchema });

function formatLimits({ maxGapMm, maxStepMm }: BoardingLimits): string {
  const limits = joinDetails([
    maxGapMm !== undefined && `${maxGapMm} mm gap`,
    maxStepMm !== undefined && `${maxStepMm} mm step`,
  ]);
  return limits || 'No limit';
}

interface BoardingLimitsRowProps {
  limits: BoardingLimits;
  isRampAllowed: boolean;
  onChange: (limits: BoardingLimits) => void;
}

/** The form's state lives outside the sheet, so closing the sheet keeps what was typed. */
export function BoardingLimitsRow({ limits, isRampAllowed, onChange }: BoardingLimitsRowProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(limitsFormSchema),
    values: { maxGapMm: String(limits.maxGapMm ?? ''), maxStepMm: String(limits.maxStepMm ?? '') },
  });

  const submitLimits = handleSubmit(({ maxGapMm, maxStepMm }) => {
    onChange({ maxGapMm, maxStepMm });
    setIsSheetOpen(false);
  });

  return (
    <>
      <ListRow
        icon="arrow-expand-horizontal"
        title="Largest gap and step"
        subtitle={formatLimits(limits)}
        onPress={() => setIsSheetOpen(true)}
      />
      <ModalSheet
        isVisible={isSheetOpen}
        title="Gap and step"
        onClose={() => setIsSheetOpen(false)}
        footer={<Button label="Save limits" onPress={submitLimits} />}
      >
        <FormTextField
          control={control}
          name="maxGapMm"
          label="Largest gap (mm)"
          placeholder="No limit"
          hint={`Level boarding is up to ${LEVEL_GAP_MM} mm.`}
          keyboardType="number-pad"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('maxStepMm')}
        />
        <FormTextField
          control={control}
          name="maxStepMm"
          label="Largest step (mm)"
          placeholder="No limit"
          hint={`Level boarding is up to ${LEVEL_STEP_MM} mm.`}
          keyboardType="number-pad"
          returnKeyType="done"
          onSubmitEditing={() => submitLimits()}
        />
        <Banner
          message={`We avoid platforms with a larger gap or step to the train, ${isRampAllowed ? 'unless' : 'even if'} there is a ramp.`}
        />
      </ModalSheet>
    </>
  );
}
