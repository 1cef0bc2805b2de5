import {
  formatDay,
  formatLondonTime,
  getLondonDate,
  isCustomOptions,
  isStepFreeRequired,
  type JourneysResponse,
  type NoJourneyReason,
  type RequestTime,
  type TravelOptions,
} from '@alight/core';
import { useNavigation } from '@react-navigation/native';

import { LIFT_ICON, STEP_FREE_ICON } from '../../../components/accessIcons';
import { updatePlannerForm } from '../../../stores/plannerFormStore';
import { setStepFreeMode, useStepFreeModeStore } from '../../../stores/stepFreeModeStore';
import { EmptyState, useAnnouncement, type Action, type IconName } from '../../../ui';

const EXPLANATIONS: Record<NoJourneyReason, { icon: IconName; title: string; message: string }> = {
  sameLocation: {
    icon: 'map-pin',
    title: "You're already there",
    message: 'The start and the destination are the same place.',
  },
  christmasDay: {
    icon: 'calendar',
    title: 'No service on Christmas Day',
    message: 'Trains, trams and buses do not run on 25 December.',
  },
  modes: {
    icon: 'sliders',
    title: 'No journey on your chosen transport',
    message: 'There is one if you use other transport too.',
  },
  boardingLimits: {
    icon: STEP_FREE_ICON,
    title: 'No journey within your boarding needs',
    message: 'Every route has a gap or step that is too large, or is not measured.',
  },
  access: {
    icon: STEP_FREE_ICON,
    title: 'No journey with your access options',
    message: 'The routes we found have stairs or escalators, or access that we cannot confirm.',
  },
  liftOutage: {
    icon: LIFT_ICON,
    title: 'A lift is out of service',
    message: 'Every route with your access options needs a lift that is out.',
  },
  disruption: {
    icon: 'alert-triangle',
    title: 'Closures block this journey',
    message: 'Every route uses a line or station that is closed at this time.',
  },
  noService: {
    icon: 'moon',
    title: 'Nothing runs at this time',
    message: 'There is a journey at another time.',
  },
  noRoute: {
    icon: 'map',
    title: 'No journey found',
    message: 'Try a station or bus stop near one of these places.',
  },
};

function formatTimeSuggestion({ time, timeIs }: RequestTime): string {
  return `${timeIs === 'arrive' ? 'Arrive by' : 'Leave at'} ${formatLondonTime(time)} on ${formatDay(getLondonDate(time))}`;
}

/** Names the largest concession in `suggested`. */
function formatOptionsSuggestion(current: TravelOptions, suggested: TravelOptions): string {
  if (current.access.length > 0 && suggested.access.length === 0)
    return 'Plan without access options';
  if (isCustomOptions({ ...suggested, modes: current.modes }, current))
    return 'Allow a larger gap or step';
  return 'Use all transport';
}

interface NoJourneysProps {
  response: JourneysResponse;
  options: TravelOptions;
}

export function NoJourneys({
  response: { reason = 'noRoute', suggestion },
  options,
}: NoJourneysProps) {
  const navigation = useNavigation();
  const isStepFreeMode = useStepFreeModeStore((state) => state.isStepFreeMode);
  const { icon, title, message } = EXPLANATIONS[reason];
  const { when, options: suggestedOptions } = suggestion ?? {};
  const endsStepFreeMode =
    isStepFreeMode && suggestedOptions && !isStepFreeRequired(suggestedOptions.access);
  useAnnouncement(title);

  function getAction(): Action {
    if (when)
      return { label: formatTimeSuggestion(when), onPress: () => updatePlannerForm({ when }) };
    if (suggestedOptions) {
      return {
        label: formatOptionsSuggestion(options, suggestedOptions),
        onPress: () => {
          if (endsStepFreeMode) setStepFreeMode(false);
          updatePlannerForm({ customOptions: suggestedOptions });
        },
      };
    }
    return {
      label: 'Change destination',
      onPress: () => navigation.navigate('Search', { purpose: 'to' }),
    };
  }

  const statusAction = {
    label: 'See status',
    onPress: () => navigation.navigate('Tabs', { screen: 'Status' }),
  };

  return (
    <EmptyState
      isCompact
      icon={icon}
      title={title}
      message={
        endsStepFreeMode
          ? `${message} Planning without access options turns off step-free mode.`
          : message
      }
      action={getAction()}
      secondaryAction={
        reason === 'liftOutage' || reason === 'disruption' ? statusAction : undefined
      }
    />
  );
}
