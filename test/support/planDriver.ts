import { DEFAULT_TRAVEL_OPTIONS } from '@alight/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { listStations } from '../../apps/mobile/src/data/stations';
import { updatePlannerForm } from '../../apps/mobile/src/stores/plannerFormStore';
import { pressControl } from './controls';

export const STEP_FREE = { access: ['stepFreePlatform'] };
/** The only lift to Green Park's Jubilee line platforms. */
export const GREEN_PARK_JUBILEE_LIFT = '940GZZLUGPK-Lift-2';

export async function typeSearch(text) {
  const field = await screen.findByPlaceholderText('Station, bus stop or place');
  await act(async () => fireEvent.changeText(field, text));
}

/** Opens Search from the control named `controlName`, and chooses the station. */
export async function chooseStation(controlName, stationName) {
  await pressControl(controlName);
  await typeSearch(stationName);
  await pressControl(new RegExp(`^${stationName}, station`));
}

export function getStation(stationName) {
  return listStations().find(({ name }) => name === stationName);
}

/** Fills the planner form directly, for tests that are not about the form. */
export async function fillPlan(fromName, toName, { when = null, ...options } = {}) {
  const customOptions = { ...DEFAULT_TRAVEL_OPTIONS, ...options };
  await act(async () =>
    updatePlannerForm({ from: getStation(fromName), to: getStation(toName), when, customOptions }),
  );
}

/** The sentence that a screen reader speaks for each result. */
export async function listJourneyLabels() {
  const cards = await screen.findAllByTestId('journey-card');
  return cards.map((card) => card.props.accessibilityLabel);
}

export async function openJourney(labelPattern = /./) {
  const cards = await screen.findAllByTestId('journey-card');
  const card = cards.find(({ props }) => labelPattern.test(props.accessibilityLabel));
  await act(async () => fireEvent.press(card));
}

/** Fixes the departure on a server whose clock the test cannot set. */
export async function chooseDepartureTime(time = '2027-06-08T09:41:00+01:00') {
  await act(async () => updatePlannerForm({ when: { time, timeIs: 'depart' } }));
}
