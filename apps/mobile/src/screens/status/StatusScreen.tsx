import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStatusView } from '../../components/useStatusView';
import { MIN_TOUCH_TARGET, radius, spacing, useIsLargeText } from '../../theme';
import {
  Banner,
  EmptyState,
  Screen,
  SegmentedControl,
  Skeleton,
  SkeletonRows,
  StaleBanner,
  Text,
} from '../../ui';
import { StatusFallback } from './StatusFallback';
import { StatusList } from './StatusList';
import { formatTabSummary, listTabOptions, STATUS_TABS, type StatusTabName } from './statusTabs';

export function StatusScreen() {
  const view = useStatusView();
  const isLargeText = useIsLargeText();
  const [tabName, setTabName] = useState<StatusTabName>('lines');
  const { status, nowMs, isOffline, isStale, refreshStatus } = view;

  if (!status) {
    return (
      <Screen variant="tab" title="Status" subtitle={isStale ? undefined : 'Checking the lines…'}>
        <StatusFallback view={view} skeleton={<StatusSkeleton />} />
      </Screen>
    );
  }

  const tab = STATUS_TABS[tabName];
  const sections = tab.listSections(status, nowMs, isStale);
  const isAvailable = tab.isAvailable(status);
  // An empty list means that there is no problem only while its data is current.
  const isCurrent = isAvailable && !isStale;
  const summary = isStale ? undefined : formatTabSummary(tabName, status, nowMs);

  // At large text sizes the summary scrolls, so that the pinned header stays small.
  const header = (
    <View style={styles.header}>
      {isLargeText && summary ? <Text variant="caption">{summary}</Text> : null}
      {isStale && <StaleBanner updatedAt={status.updatedAt} isOffline={isOffline} />}
      <SegmentedControl
        accessibilityLabel="Status of"
        options={listTabOptions(status, nowMs)}
        value={tabName}
        onChange={setTabName}
      />
      {!isAvailable && sections.length > 0 && (
        <Banner
          tone="warning"
          title={`${tab.unavailable.title}.`}
          message={tab.unavailable.message}
        />
      )}
    </View>
  );
  const emptyState = (
    <EmptyState
      icon={tab.icon}
      tone={isCurrent ? 'success' : 'warning'}
      {...(isCurrent ? tab.empty : tab.unavailable)}
      secondaryAction={{ label: 'See line status', onPress: () => setTabName('lines') }}
    />
  );

  return (
    <Screen
      variant="tab"
      title="Status"
      subtitle={isLargeText ? undefined : summary}
      isScrollable={false}
    >
      <StatusList
        sections={sections}
        header={header}
        emptyState={emptyState}
        onRefresh={refreshStatus}
      />
    </Screen>
  );
}

function StatusSkeleton() {
  return (
    <>
      <Skeleton height={MIN_TOUCH_TARGET} radius={radius.full} />
      <Skeleton width={80} height={14} />
      <SkeletonRows rowCount={9} accessibilityLabel="Loading status" />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
