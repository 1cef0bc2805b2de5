import { View } from 'react-native';

import { useTheme } from '../../theme';
import { ListRow, Pill } from '../../ui';
import type { CycleDirection } from './cycleDirections';

interface CycleDirectionRowProps {
  direction: CycleDirection;
  isSelected: boolean;
  onPress: () => void;
}

export function CycleDirectionRow({
  direction: { icon, title, subtitle, warning },
  isSelected,
  onPress,
}: CycleDirectionRowProps) {
  const { colors } = useTheme();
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
        accessibilityLabel={[title, subtitle, warning].filter(Boolean).join(', ')}
        accessibilityHint="Shows this step on the map"
        onPress={onPress}
      />
    </View>
  );
}
