import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radius } from '../theme';

interface RowGroupItemProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of a group's border. A virtualized list uses it in place of `RowGroup`. */
export function RowGroupItem({ isFirst, isLast, style, ...viewProps }: RowGroupItemProps) {
  const styles = useStyles();

  return (
    <View
      {...viewProps}
      style={[styles.item, isFirst && styles.first, isLast && styles.last, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
