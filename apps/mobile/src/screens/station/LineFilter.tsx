import { formatLineName, getLineInfo } from '@alight/core';

import { Chip, ChipScroller } from '../../ui';

interface LineFilterProps {
  lineIds: string[];
  /** `undefined` selects every line. */
  selectedLineId: string | undefined;
  onChange: (lineId: string | undefined) => void;
}

export function LineFilter({ lineIds, selectedLineId, onChange }: LineFilterProps) {
  return (
    <ChipScroller role="radiogroup" accessibilityLabel="Filter departures">
      <Chip
        role="radio"
        label="All"
        isSelected={selectedLineId === undefined}
        onPress={() => onChange(undefined)}
      />
      {lineIds.map((lineId) => (
        <Chip
          key={lineId}
          role="radio"
          label={getLineInfo(lineId).name}
          accessibilityLabel={formatLineName(lineId)}
          isSelected={lineId === selectedLineId}
          onPress={() => onChange(lineId)}
        />
      ))}
    </ChipScroller>
  );
}
