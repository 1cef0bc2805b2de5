import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ArrivalGroup } from '../../components/arrivals/arrivalGroups';
import { spacing, useIsLargeText } from '../../theme';
import { Screen, Text, useListContentStyle, useRefreshControl, useScrollDivider } from '../../ui';

// Rows change order on a refresh, and anchoring one would scroll the list.
const NO_SCROLL_ANCHOR = { disabled: true };

interface StopLayoutProps {
  title: string;
  subtitle?: string;
  headerTrailing?: ReactNode;
  actions?: ReactNode;
  onRefresh: () => Promise<unknown>;
  beforeList: ReactNode;
  groups: ArrivalGroup[];
  renderGroup: (group: ArrivalGroup, index: number) => ReactElement;
  afterList: ReactNode;
}

/** The frame of the Station and Bus stop screens. At large text sizes, nothing tall is pinned. */
export function StopLayout({
  title,
  subtitle,
  headerTrailing,
  actions,
  onRefresh,
  beforeList,
  groups,
  renderGroup,
  afterList,
}: StopLayoutProps) {
  const isLargeText = useIsLargeText();
  const contentStyle = useListContentStyle();
  const { divider, onScroll } = useScrollDivider();
  const refreshControl = useRefreshControl(onRefresh);
  const pinnedProps = isLargeText ? {} : { title, subtitle, footer: actions };

  return (
    <Screen {...pinnedProps} headerTrailing={headerTrailing} isScrollable={false}>
      {divider}
      <FlashList
        data={groups}
        keyExtractor={({ key }) => key}
        renderItem={({ item, index }) => renderGroup(item, index)}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        contentContainerStyle={contentStyle}
        onScroll={onScroll}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View style={[styles.stack, styles.header]}>
            {isLargeText && (
              <View>
                <Text role="heading" variant="title">
                  {title}
                </Text>
                {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
              </View>
            )}
            {beforeList}
          </View>
        }
        ListFooterComponent={
          <View style={styles.stack}>
            {afterList}
            {isLargeText && <View style={styles.actions}>{actions}</View>}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  header: { paddingBottom: spacing.md },
  actions: { paddingTop: spacing.md },
});
