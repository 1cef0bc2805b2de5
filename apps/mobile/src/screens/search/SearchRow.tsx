import { useIsLargeText, type Tone } from '../../theme';
import { IconCircle, ListRow, type IconName, type ListRowProps } from '../../ui';

export const LEADING_ICON_SIZE = 36;

interface SearchRowProps extends ListRowProps {
  icon: IconName;
  tone?: Tone;
}

export function SearchRow({ icon, tone, ...rowProps }: SearchRowProps) {
  const leading = !useIsLargeText() && (
    <IconCircle icon={icon} tone={tone} size={LEADING_ICON_SIZE} />
  );
  return <ListRow leading={leading} hasChevron={false} {...rowProps} />;
}
