import type { LineInfo, LineStatus } from '@alight/core';
import { Linking, StyleSheet, View } from 'react-native';

import { joinSpokenSentences } from '../../components/joinParts';
import { removeSubjectPrefix } from '../../components/removeSubjectPrefix';
import { StatusPill } from '../../components/StatusPill';
import { spacing } from '../../theme';
import { ListRow, Pill, RowGroup, RowGroupHeader, Text, useToast } from '../../ui';
import { listDistinctSections } from './lineBranches';
import { LineStrip, type LineStripProps } from './LineStrip';

interface LineStatusCardProps extends Pick<LineStripProps, 'findPill'> {
  line: LineInfo;
  status: LineStatus;
  /** Set for a planned status, which must not look like a current one. */
  periodText?: string;
}

export function LineStatusCard({ line, status, periodText, findPill }: LineStatusCardProps) {
  const { showToast } = useToast();
  const { detailsUrl } = status;
  const reason = status.reason && removeSubjectPrefix(status.reason, line.name);
  const sections = listDistinctSections(status);
  // Stations that the feed gives with no section have no known order, so no track joins them.
  const strips =
    sections.length > 0 ? sections : status.affectedStationIds.map((stationId) => [stationId]);

  function openDetails(url: string) {
    Linking.openURL(url).catch(() => showToast({ message: "Couldn't open the operator's page." }));
  }

  return (
    <RowGroup>
      <View
        accessible
        accessibilityLabel={joinSpokenSentences([status.statusText, periodText, reason])}
        style={styles.summary}
      >
        {periodText ? (
          <>
            <Pill icon="calendar" label={status.statusText} />
            <Text variant="bodyStrong">{periodText}</Text>
          </>
        ) : (
          <StatusPill {...status} mode={line.mode} />
        )}
        {reason ? <Text>{reason}</Text> : null}
      </View>
      {detailsUrl ? (
        <ListRow
          role="link"
          icon="external-link"
          title="Details from the operator"
          onPress={() => openDetails(detailsUrl)}
        />
      ) : null}
      {strips.length > 0 && <RowGroupHeader title="Affected stations" />}
      {strips.map((stationIds) => (
        <LineStrip
          key={stationIds.join()}
          line={line}
          stationIds={stationIds}
          statuses={[status]}
          findPill={findPill}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.lg },
});
