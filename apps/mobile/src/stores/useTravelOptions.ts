import { isCustomOptions, isStepFreeRequired, type TravelOptions } from '@alight/core';

import { usePlannerFormStore } from './plannerFormStore';
import { useStepFreeModeStore } from './stepFreeModeStore';
import { useTravelDefaultsStore } from './travelDefaultsStore';

/** Combines the user's defaults, the form's changes to them, and the map's step-free mode. */
export function useTravelOptions() {
  const defaultOptions = useTravelDefaultsStore((state) => state.defaultOptions);
  const formOptions = usePlannerFormStore((state) => state.customOptions) ?? defaultOptions;
  const isStepFreeMode = useStepFreeModeStore((state) => state.isStepFreeMode);

  const isStepFreeForced = isStepFreeMode && !isStepFreeRequired(formOptions.access);
  const requestOptions: TravelOptions = isStepFreeForced
    ? { ...formOptions, access: [...formOptions.access, 'stepFreePlatform'] }
    : formOptions;

  return {
    formOptions,
    requestOptions,
    isStepFreeForced,
    isCustom: isCustomOptions(formOptions, defaultOptions),
  };
}
