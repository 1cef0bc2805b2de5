import { isRideLeg, MS_PER_SECOND, type RideLeg } from '@alight/core';
import { useNavigation } from '@react-navigation/native';

import { LIFT_ICON } from '../../../components/accessIcons';
import { joinDetails } from '../../../components/joinParts';
import { useNow } from '../../../queries/useNow';
import { useGuidanceStore, type Guidance } from '../../../stores/guidanceStore';
import {
  Banner,
  HeaderButton,
  ListRow,
  ProgressBar,
  RowGroup,
  Screen,
  useAnnouncement,
  useScrollReset,
  useToast,
} from '../../../ui';
import { BlockedJourneyBanner } from '../journey/BlockedJourneyBanner';
import { DataFreshnessBanners } from '../journey/DataFreshnessBanners';
import { formatFallbackLabel } from '../journey/disruptions';
import { FooterActions } from '../journey/FooterActions';
import { formatOtherDay, formatShortClockTime } from '../journey/journeyText';
import { NoJourneyScreen } from '../journey/NoJourneyScreen';
import { useLiveJourney } from '../journey/useLiveJourney';
import { useOpenJourney } from '../journey/useOpenJourney';
import { DisruptionBanner } from '../timeline/DisruptionBanner';
import { GuidanceNotices } from './GuidanceNotices';
import {
  findRideWithBrokenLift,
  getArrivalMs,
  getOverrunMs,
  getStepIndex,
  listBlockingDisruptionsAhead,
  selectPreviousStep,
} from './guidanceProgress';
import { listGuidanceSteps } from './guidanceSteps';
import { StepCard } from './StepCard';
import { StepDetails } from './StepDetails';
import { useGuidanceActions } from './useGuidanceActions';

const CLOCK_INTERVAL_MS = 5 * MS_PER_SECOND;

export function GuidanceScreen() {
  const guidance = useGuidanceStore((state) => state.guidance);
  return guidance ? (
    <ActiveGuidance guidance={guidance} />
  ) : (
    <NoJourneyScreen title="No journey in progress" />
  );
}

function ActiveGuidance({ guidance }: { guidance: Guidance }) {
  const navigation = useNavigation();
  const openJourney = useOpenJourney();
  const { showToast } = useToast();
  const { setGuidance, advanceGuidance } = useGuidanceActions();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const { planned, delayMs, isPaused } = guidance;
  const live = useLiveJourney(planned, getOverrunMs(guidance, nowMs));

  const steps = listGuidanceSteps(live.journey);
  const stepIndex = getStepIndex(guidance, nowMs);
  const [step, nextStep] = steps.slice(stepIndex);
  const blockingDisruptions = listBlockingDisruptionsAhead(steps.slice(stepIndex));
  const scrollRef = useScrollReset(`${stepIndex} ${blockingDisruptions.length}`);
  useAnnouncement(step?.title);
  if (!step) return <NoJourneyScreen title="No journey in progress" />;

  const ridesWithFallbacks = live.journey.legs
    .filter(isRideLeg)
    .filter((ride) => ride.liftFallbacks.length > 0);
  const arrivalMs = getArrivalMs(guidance);
  const currentRide = nextStep && isRideLeg(step.leg) ? step.leg : undefined;

  function openFallback(ride: RideLeg) {
    navigation.navigate('LiftFallback', { ride, needs: planned.options });
  }

  function openRemedy() {
    const ride = findRideWithBrokenLift(steps, stepIndex);
    if (ride) openFallback(ride);
    else openJourney(planned);
  }

  function endGuidance() {
    navigation.goBack();
    setGuidance(null);
    showToast({
      message: 'Journey ended',
      action: { label: 'Undo', onPress: () => setGuidance(guidance) },
    });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      title={`Arrive ${formatShortClockTime(arrivalMs, planned.journey.isApproximate)}`}
      subtitle={joinDetails([formatOtherDay(arrivalMs, nowMs), `To ${planned.to.name}`])}
      headerTrailing={
        nextStep && (
          <HeaderButton label="End" accessibilityLabel="End journey" onPress={endGuidance} />
        )
      }
      footer={
        <FooterActions
          primary={
            nextStep
              ? {
                  label: step.kind === 'board' ? "I'm on board" : 'Next',
                  onPress: () => advanceGuidance(guidance, stepIndex),
                }
              : { label: 'Finish', onPress: endGuidance }
          }
          secondary={{
            icon: 'arrow-left',
            label: 'Previous',
            isDisabled: stepIndex === 0,
            onPress: () => setGuidance(selectPreviousStep(guidance, stepIndex)),
          }}
        />
      }
    >
      <ProgressBar
        fraction={(stepIndex + 1) / steps.length}
        tone={nextStep ? 'primary' : 'success'}
      />
      {blockingDisruptions.length > 0 && (
        <BlockedJourneyBanner
          legs={live.journey.legs}
          disruptions={blockingDisruptions}
          action={{ label: 'See what to do', onPress: openRemedy }}
        />
      )}
      {isPaused && <Banner icon="pause" title="Paused on this step" message="until you move on." />}
      <StepCard
        step={step}
        nextStep={nextStep}
        caption={`Step ${stepIndex + 1} of ${steps.length}`}
      >
        <StepDetails
          step={step}
          needs={planned.options}
          isApproximate={planned.journey.isApproximate}
          planTimeMs={nowMs - delayMs}
        />
      </StepCard>
      <DataFreshnessBanners live={live} />
      {currentRide?.disruptions
        .filter(({ isBlocking }) => !isBlocking)
        .map((disruption, disruptionIndex) => (
          <DisruptionBanner key={disruptionIndex} disruption={disruption} ride={currentRide} />
        ))}
      <RowGroup>
        {/* The clock moves on while a broken lift holds the traveller, so no step hides these. */}
        {ridesWithFallbacks.map((ride) => (
          <ListRow
            key={ride.departAt}
            icon={LIFT_ICON}
            title={formatFallbackLabel(ride)}
            onPress={() => openFallback(ride)}
          />
        ))}
        <ListRow icon="map" title="Map and all steps" onPress={() => openJourney(planned)} />
      </RowGroup>
      {nextStep && <GuidanceNotices />}
    </Screen>
  );
}
