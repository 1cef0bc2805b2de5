import { isValidHistoryRange } from '@alight/core';
import { useState } from 'react';

import { DateTimeField } from '../../../components/DateTimeField';
import type { HistoryRange } from '../../../queries/account/useCardHistory';
import { Banner, Button, ModalSheet, RowGroup } from '../../../ui';

interface DateRangeSheetProps {
  initialRange: HistoryRange;
  todayDate: string;
  onApply: (range: HistoryRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ initialRange, todayDate, onApply, onClose }: DateRangeSheetProps) {
  const [fromDate, setFromDate] = useState(initialRange.fromDate);
  const [toDate, setToDate] = useState(initialRange.toDate);
  const isValid = isValidHistoryRange(fromDate, toDate);

  return (
    <ModalSheet
      isVisible
      title="Choose dates"
      onClose={onClose}
      footer={
        <Button
          label="Show history"
          isDisabled={!isValid}
          onPress={() => onApply({ fromDate, toDate })}
        />
      }
    >
      <RowGroup>
        <DateTimeField
          label="From"
          mode="date"
          value={fromDate}
          maximumDate={todayDate}
          onChange={setFromDate}
        />
        <DateTimeField
          label="To"
          mode="date"
          value={toDate}
          maximumDate={todayDate}
          onChange={setToDate}
        />
      </RowGroup>
      {!isValid && (
        <Banner
          isAnnounced
          tone="error"
          message={
            fromDate > toDate
              ? "The first date can't be after the last."
              : 'Choose up to 8 weeks at a time.'
          }
        />
      )}
    </ModalSheet>
  );
}
