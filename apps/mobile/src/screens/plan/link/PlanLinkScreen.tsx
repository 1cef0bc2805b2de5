import { useEffect } from 'react';

import { useOpenPlan } from '../../../components/useOpenPlan';
import type { ScreenProps } from '../../../navigation/types';
import { useToast } from '../../../ui';
import { parsePlanLink } from './planLink';

/** Copies a link's endpoints into the planner form, then closes itself by showing the Plan tab. */
export function PlanLinkScreen({ route: { params } }: ScreenProps<'PlanLink'>) {
  const openPlan = useOpenPlan();
  const { showToast } = useToast();

  useEffect(() => {
    const endpoints = parsePlanLink(params);
    if (!endpoints)
      showToast({ message: "That journey link isn't valid. Enter the journey here." });
    openPlan(endpoints ?? { from: null, to: null });
  }, [params, openPlan, showToast]);

  return null;
}
