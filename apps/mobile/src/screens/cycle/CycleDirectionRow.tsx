import { memo } from 'react';
import { View } from 'react-native';

import { joinSpokenParts } from '../../components/joinParts';
import { useTheme } from '../../theme';
import { ListRow, Pill } from '../../ui';
import type { CycleDirection } from './cycleDirections';

interface CycleDirectionRowProps {
  direction: CycleDirection;
  isSelected: boolean;
  onSelect: (direction: CycleDirection) => void;
}

/** Memoised: the list renders every mounted row again with each batch that it adds. */
export const CycleDirectionRow = memo(function CycleDirectionRow({
  direction,
  isSelected,
  onSelect,
}: CycleDirectionRowProps) {
  const { colors } = useTheme();
  const { icon, title, subtitle, warning } = direction;
  return (
    <View style={isSelected && { backgroundColor: colors.primaryContainer }}>
      <ListRow
        icon={icon}
        title={title}
        subtitle={subtitle}
        trailing={
          warning !== undefined && <Pill tone="warning" icon="alert-triangle" label={warning} />
        }
        hasChevron={false}
        accessibilityLabel={joinSpokenParts([title, subtitle, warning])}
        accessibilityHint="Shows this step on the map"
        onPress={() => onSelect(direction)}
      />
    </View>
  );
});
