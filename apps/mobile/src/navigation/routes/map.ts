import type { CycleRoute } from '@alight/core';

export type MapRoutes = {
  StationList: undefined;
  /** `from` and `to` are location ids. `profile` is the route that is selected first. */
  CycleRoute: { from: string; to: string; time: string; profile?: CycleRoute['profile'] };
  CycleFeedback: { journeyHash: string };
};
