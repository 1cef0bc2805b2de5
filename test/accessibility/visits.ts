// A visit opens `route` with `params`, or runs `action` on the previous visit's screen. It is
// audited once `route` is focused and shows `text`.
import { fillFields, pressControl } from '../support/controls';
import { tapStation } from '../support/mapGestures';
import { fillPlan, openJourney, STEP_FREE, typeSearch } from '../support/planDriver';

const GREEN_PARK_ID = '940GZZLUGPK';

export const WEEKDAY_MORNING = '2026-06-09T09:41:00+01:00';

function createPress(name, role = 'button') {
  return () => pressControl(name, role);
}

const MAP_VISITS = [
  { route: 'Map', text: /lines disrupted/ },
  { route: 'Map', action: createPress('Step-free', 'switch'), text: 'All platforms' },
  { route: 'Map', action: createPress("Show what's near me"), text: /min walk · / },
  { route: 'Map', action: () => tapStation(GREEN_PARK_ID), text: 'Live' },
  { route: 'StationList', text: 'Abbey Road' },
  { route: 'Search', params: { purpose: 'from' }, text: 'Search all of London' },
  { route: 'Search', action: () => typeSearch('green park'), text: 'Green Park Station' },
];

const STATION_VISITS = [
  { route: 'Station', params: { stationId: GREEN_PARK_ID }, text: 'Live' },
  { route: 'Station', action: createPress('Access', 'tab'), text: 'No fault reported' },
  { route: 'Station', action: createPress('Facilities', 'tab'), text: 'Typical crowds today' },
  { route: 'BusStop', params: { stopId: '490000002A' }, text: 'Live' },
  { route: 'ArrivalAlerts', text: 'No alerts set' },
];

const STATUS_VISITS = [
  { route: 'Status', text: 'Disrupted' },
  { route: 'Status', action: createPress(/^Stations/, 'tab'), text: 'Closed now' },
  { route: 'Status', action: createPress(/^Lifts/, 'tab'), text: 'Affected stations' },
  { route: 'LineStatus', params: { lineId: 'bakerloo' }, text: 'All stations' },
];

const PLAN_VISITS = [
  { route: 'Plan', text: 'Nothing saved yet' },
  { route: 'Plan', action: createPress('Leave now'), text: 'All times are London time.' },
  { route: 'Plan', action: createPress('Done'), text: 'Nothing saved yet' },
  {
    route: 'Plan',
    action: () => fillPlan('Brixton', 'Wembley Park', { ...STEP_FREE, modes: ['tube'] }),
    text: 'Later',
  },
  { route: 'JourneyDetail', action: () => openJourney(), text: 'If a lift is out here' },
  { route: 'Guidance', action: createPress('Start'), text: 'Map and all steps' },
  {
    route: 'LiftFallback',
    action: createPress('If a lift is out at Wembley Park'),
    text: /^Without /,
  },
  { route: 'TravelOptions', text: 'Travel by' },
  { route: 'TravelOptions', action: createPress(/^Largest gap/), text: 'Save limits' },
  {
    route: 'CycleRoute',
    params: { from: GREEN_PARK_ID, to: '940GZZLUAGL', time: WEEKDAY_MORNING },
    text: 'Give feedback',
  },
  { route: 'CycleFeedback', action: createPress('Give feedback'), text: 'Tap a star' },
  {
    route: 'CycleFeedback',
    action: () => fillFields({ 'Comment (optional)': 'Gate locked' }),
    text: /^11 of/,
  },
  { route: 'CycleFeedback', action: createPress('Back'), text: 'Discard your feedback?' },
];

const SIGNED_OUT_VISITS = [
  { route: 'Account', text: 'Top up anywhere' },
  { route: 'SignIn', text: 'Forgot password?' },
  { route: 'ResetPassword', action: createPress('Forgot password?'), text: 'Send link' },
  { route: 'CreateAccount', text: 'I have an account' },
  { route: 'DefaultTravelOptions', text: 'Travel by' },
  { route: 'Appearance', text: 'Text size' },
  { route: 'AccessibilityHelp', text: 'Larger text' },
  { route: 'Support', text: 'Common questions' },
  { route: 'Privacy', text: 'On this phone' },
  { route: 'About', text: 'Data credits' },
];

export const PUBLIC_VISITS_BY_AREA = {
  map: MAP_VISITS,
  station: STATION_VISITS,
  status: STATUS_VISITS,
  plan: PLAN_VISITS,
  'signed-out account': SIGNED_OUT_VISITS,
};

export function listSignedInVisits({ cardId, paymentId }) {
  return [
    { route: 'Account', text: 'Hold and drag to reorder' },
    { route: 'AddCard', text: /digits printed/ },
    { route: 'AddCard', action: createPress('Contactless', 'tab'), text: 'Link bank card' },
    { route: 'CardDetail', params: { cardId }, text: 'Move to top' },
    { route: 'CardDetail', action: createPress('Rename'), text: 'Rename card' },
    { route: 'TopUp', params: { cardId }, text: 'Current balance' },
    { route: 'TopUp', action: createPress(/^Pay £/), text: 'Continue to payment' },
    { route: 'TravelcardPurchase', params: { cardId }, text: 'Duration' },
    { route: 'PaymentResult', params: { paymentId }, text: '£10.00 added' },
    { route: 'History', params: { cardId }, text: 'Top-up' },
    { route: 'History', action: createPress('Dates'), text: 'Choose dates' },
    { route: 'Settings', text: 'Sign out' },
    { route: 'ChangePassword', text: 'Save password' },
    { route: 'DeleteAccount', text: 'Enter your password to confirm.' },
  ];
}
