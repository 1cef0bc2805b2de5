import {
  formatLondonIso,
  formatLondonTime,
  getLondonDate,
  getLondonEpochMs,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
  type RequestTime,
  type TimeIs,
} from '@alight/core';
import { useState } from 'react';

import { DateTimeField } from '../../../components/DateTimeField';
import { Button, ModalSheet, RowGroup, SegmentedControl, Text } from '../../../ui';

const TIME_KINDS = [
  { value: 'now', label: 'Leave now' },
  { value: 'depart', label: 'Leave at' },
  { value: 'arrive', label: 'Arrive by' },
] as const;

interface TimeDraft {
  kind: TimeIs | 'now';
  date: string;
  /** `HH:mm` in London. */
  clockTime: string;
}

function createDraft(when: RequestTime | null): TimeDraft {
  const instant = when?.time ?? Date.now();
  return {
    kind: when?.timeIs ?? 'now',
    date: getLondonDate(instant),
    clockTime: formatLondonTime(instant),
  };
}

function convertDraft({ kind, date, clockTime }: TimeDraft): RequestTime | null {
  if (kind === 'now') return null;
  const [hours = 0, minutes = 0] = clockTime.split(':').map(Number);
  const clockSeconds = hours * SECONDS_PER_HOUR + minutes * SECONDS_PER_MINUTE;
  return { timeIs: kind, time: formatLondonIso(getLondonEpochMs(date, clockSeconds)) };
}

interface JourneyTimeSheetProps {
  when: RequestTime | null;
  onChange: (when: RequestTime | null) => void;
  onClose: () => void;
}

/** Mount it only while it is open: the draft starts from `when` and the clock. */
export function JourneyTimeSheet({ when, onChange, onClose }: JourneyTimeSheetProps) {
  const [draft, setDraft] = useState(() => createDraft(when));
  const [todayDate] = useState(() => getLondonDate(Date.now()));

  function changeKind(kind: TimeDraft['kind']) {
    setDraft(kind === 'now' ? createDraft(null) : { ...draft, kind });
  }

  function changeDateTime(changes: Partial<TimeDraft>) {
    setDraft({ ...draft, ...changes, kind: draft.kind === 'now' ? 'depart' : draft.kind });
  }

  function applyDraft() {
    onChange(convertDraft(draft));
    onClose();
  }

  return (
    <ModalSheet
      isVisible
      title="When"
      onClose={onClose}
      footer={<Button label="Done" onPress={applyDraft} />}
    >
      <SegmentedControl
        role="radio"
        accessibilityLabel="When to travel"
        options={TIME_KINDS}
        value={draft.kind}
        onChange={changeKind}
      />
      <RowGroup>
        <DateTimeField
          label="Date"
          mode="date"
          value={draft.date}
          minimumDate={todayDate}
          onChange={(date) => changeDateTime({ date })}
        />
        <DateTimeField
          label="Time"
          mode="time"
          value={draft.clockTime}
          onChange={(clockTime) => changeDateTime({ clockTime })}
        />
      </RowGroup>
      <Text variant="caption">All times are London time.</Text>
    </ModalSheet>
  );
}
