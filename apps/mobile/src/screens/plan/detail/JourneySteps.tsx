import { isRideLeg, type Leg } from '@alight/core';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useIsJourneyGuided } from '../../../stores/guidanceStore';
import type { PlannedJourney } from '../../../stores/plannedJourney';
import { spacing } from '../../../theme';
import { HeaderButton, SectionHeading } from '../../../ui';
import { AdjustmentBanners } from '../journey/AdjustmentBanners';
import { BlockedJourneyBanner } from '../journey/BlockedJourneyBanner';
import { DataFreshnessBanners } from '../journey/DataFreshnessBanners';
import { formatFallbackLabel, listBlockingDisruptions } from '../journey/disruptions';
import { useLiveJourney } from '../journey/useLiveJourney';
import { JourneyTimeline } from '../timeline/JourneyTimeline';
import { TimelineLink } from '../timeline/TimelineLink';
import { JourneySummary } from './JourneySummary';
import { OutdatedTimesBanner } from './OutdatedTimesBanner';
import { ReplacementJourney } from './ReplacementJourney';
import { useOpenGuidance } from './useOpenGuidance';

/** The content of Journey detail's sheet. */
export function JourneySteps({ planned }: { planned: PlannedJourney }) {
  const navigation = useNavigation();
  const openGuidance = useOpenGuidance(planned);
  const isGuided = useIsJourneyGuided(planned);
  const live = useLiveJourney(planned);
  const { journey } = live;
  const blockingDisruptions = listBlockingDisruptions(journey.legs);

  function renderFallbackLink(leg: Leg) {
    if (!isRideLeg(leg) || leg.liftFallbacks.length === 0) return null;
    return (
      <TimelineLink
        label={formatFallbackLabel(leg, 'here')}
        accessibilityLabel={formatFallbackLabel(leg)}
        onPress={() => navigation.navigate('LiftFallback', { ride: leg, needs: planned.options })}
      />
    );
  }

  // The key scrolls back to the warning, and plans again, whenever a further disruption blocks the journey.
  return (
    <BottomSheetScrollView key={blockingDisruptions.length} contentContainerStyle={styles.content}>
      <JourneySummary journey={journey} destinationName={planned.to.name} />
      {blockingDisruptions.length > 0 && (
        <BlockedJourneyBanner legs={journey.legs} disruptions={blockingDisruptions} />
      )}
      <DataFreshnessBanners live={live} />
      {journey.isAdjustedForAccess && (
        <AdjustmentBanners
          adjustments={planned.adjustments}
          message="This journey uses other stations."
        />
      )}
      <OutdatedTimesBanner planned={planned} />
      {blockingDisruptions.length > 0 && (
        <>
          <ReplacementJourney planned={planned} />
          <SectionHeading
            title="Your original journey"
            trailing={!isGuided && <HeaderButton label="Start anyway" onPress={openGuidance} />}
          />
        </>
      )}
      <JourneyTimeline
        legs={journey.legs}
        departAt={journey.departAt}
        arriveAt={journey.arriveAt}
        isApproximate={journey.isApproximate}
        needs={planned.options}
        renderLegEnd={renderFallbackLink}
      />
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
