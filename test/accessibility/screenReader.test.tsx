import '../support/mockListLayout';

import { HttpError, LIVE_REFETCH_INTERVAL_MS } from '@alight/core';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';

import { Sheet } from '../../apps/mobile/src/ui';
import { listAnnouncements } from '../support/announcements';
import { fillFields, pressControl } from '../support/controls';
import { tapStation } from '../support/mapGestures';
import { advanceClock, installPollingClock } from '../support/pollingClock';
import { renderApp } from '../support/renderApp';

const STATUS_ERROR_TITLE = "Couldn't load status";

beforeEach(() => AccessibilityInfo.sendAccessibilityEvent.mockClear());

function findFocusedProps() {
  return AccessibilityInfo.sendAccessibilityEvent.mock.lastCall?.[0].props;
}

/** The sheet opens only after native layout events. */
function measureSheet() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 700 } };
  const views = screen.UNSAFE_getByType(Sheet).findAll(({ type }) => typeof type === 'string');
  return act(async () => {
    const [container, handle] = views.filter(({ props }) => props.onLayout);
    container.props.onLayout({ nativeEvent });
    handle.props.onLayout({ nativeEvent: { layout: { height: 20 } } });
    views.find(({ props }) => props.onContentSizeChange).props.onContentSizeChange(390, 300);
  });
}

async function openStationPreview() {
  await renderApp();
  await tapStation('940GZZLUGPK');
  await screen.findByText('Plan to here');
}

/** VoiceOver's escape gesture, or Android's back button. */
function sendBackEvent() {
  return act(async () =>
    Platform.OS === 'ios'
      ? fireEvent(screen.getByText('Plan to here'), 'accessibilityEscape')
      : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}

describe('the station preview', () => {
  test('takes focus only once it is on screen', async () => {
    await openStationPreview();
    expect(findFocusedProps()).toBeUndefined();

    await measureSheet();

    await waitFor(() => expect(findFocusedProps()?.role).toBe('heading'));
  });

  test('opens with Reduce Motion', async () => {
    // Reanimated warns that the system setting is overridden.
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    render(<ReducedMotionConfig mode={ReduceMotion.Always} />);
    await openStationPreview();

    await measureSheet();

    await waitFor(() => expect(findFocusedProps()?.role).toBe('heading'));
  });

  test('closes on a back event and returns focus to the search bar', async () => {
    await openStationPreview();
    await measureSheet();
    await waitFor(() => expect(findFocusedProps()).toBeDefined());

    await sendBackEvent();

    await waitFor(() => expect(findFocusedProps().accessibilityLabel).toMatch(/^Search for/));
    await screen.findByText('Departures');
    expect(screen.queryByText('Plan to here')).toBeNull();
  });
});

test('the departures sheet takes focus from the locate button that it covers', async () => {
  await renderApp();

  await pressControl("Show what's near me");

  await waitFor(() => expect(findFocusedProps()?.accessibilityLabel).toMatch(/^Departures/));
});

test('the station list announces its result count', async () => {
  const app = await renderApp();
  await app.openScreen('StationList');

  await fillFields({ 'Filter stations by name': 'cockfosters' });

  expect(listAnnouncements()).toEqual(['1 result']);
});

describe('after a failed first request', () => {
  let app;
  let sendRequest;

  beforeEach(async () => {
    installPollingClock();
    sendRequest = () => Promise.reject(new HttpError(500, 'internal', 'test failure'));
    app = await renderApp({
      wrapApi: (api) => ({ getJson: (...request) => sendRequest(() => api.getJson(...request)) }),
    });
    await app.openTab('Status');
    await waitFor(() => expect(app.services.queryClient.isFetching()).toBe(0));
    await screen.findByText(STATUS_ERROR_TITLE);
  });

  test('a poll keeps the error on screen and does not announce it again', async () => {
    const errorTitle = screen.getByText(STATUS_ERROR_TITLE);
    sendRequest = jest.fn(() => new Promise(() => {}));

    await advanceClock(LIVE_REFETCH_INTERVAL_MS);
    await waitFor(() => expect(sendRequest).toHaveBeenCalled());
    await advanceClock(LIVE_REFETCH_INTERVAL_MS);

    expect(errorTitle).toBeOnTheScreen();
    expect(listAnnouncements()).toEqual([expect.stringContaining(STATUS_ERROR_TITLE)]);
  });

  test('a successful poll replaces the error', async () => {
    sendRequest = (sendToServer) => sendToServer();

    await advanceClock(LIVE_REFETCH_INTERVAL_MS);

    expect(await screen.findByText('Running well')).toBeOnTheScreen();
  });

  test('"Try again" shows progress', async () => {
    sendRequest = () => new Promise(() => {});

    await pressControl('Try again');

    expect(await screen.findByLabelText('Loading status')).toBeOnTheScreen();
  });

  test('a covered screen announces nothing', async () => {
    await app.openScreen('Privacy');
    const earlierAnnouncements = listAnnouncements();

    await app.setOnline(false);

    expect(listAnnouncements()).toEqual(earlierAnnouncements);
  });
});
