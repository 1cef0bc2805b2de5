import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing, useIsLargeText } from '../theme';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useListContentStyle } from './useListContentStyle';
import { useRefreshControl } from './useRefreshControl';
import { useScrollDivider } from './useScrollDivider';

export interface ScreenProps extends Omit<ScreenHeaderProps, 'trailing'> {
  children: ReactNode;
  /** False when `footer` has the button that leaves the screen. */
  hasHeader?: boolean;
  headerTrailing?: ReactNode;
  /** Pinned above the bottom inset and the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh. The indicator shows until the returned promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** False when `children` contain their own scrolling list. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  children,
  hasHeader = true,
  headerTrailing,
  footer,
  onRefresh,
  isScrollable = true,
  scrollRef,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentStyle = useListContentStyle();
  const { divider, onScroll } = useScrollDivider();
  const refreshControl = useRefreshControl(onRefresh);
  // At large text sizes a pinned header would cover most of a small screen.
  const isHeaderScrolled = useIsLargeText() && isScrollable;

  const header = hasHeader && <ScreenHeader {...headerProps} trailing={headerTrailing} />;

  // Android's edge-to-edge mode does not resize the window, so both platforms need `padding`.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {!isHeaderScrolled && header}
      {isScrollable && divider}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          onScroll={onScroll}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {isHeaderScrolled && header}
          <View style={[contentStyle, styles.scrollContent]}>{children}</View>
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { gap: spacing.md },
  fixedContent: { flex: 1 },
}));
