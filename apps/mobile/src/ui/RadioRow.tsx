import { useIsLargeText } from '../theme';
import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...rowProps }: RadioRowProps) {
  const isLargeText = useIsLargeText();
  const indicator = (
    <Icon
      name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      size={22}
      color={isSelected ? 'primary' : 'outlineStrong'}
    />
  );

  function handlePress() {
    playHaptic('selection');
    onPress();
  }

  return (
    <ListRow
      {...rowProps}
      role="radio"
      hasChevron={false}
      isChecked={isSelected}
      onPress={handlePress}
      {...(isLargeText ? { leading: indicator } : { trailing: indicator })}
    />
  );
}
