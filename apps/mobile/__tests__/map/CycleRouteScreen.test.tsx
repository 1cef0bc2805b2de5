import { HttpError } from '@alight/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findMapElement } from '../../../../test/support/mapGestures';
import { renderScreen } from '../../../../test/support/renderApp';
import { setTextScale } from '../../src/stores/appearanceStore';

const WEEKDAY_MORNING = '2027-01-13T09:00:00Z';
const COMMENT_LABEL = 'Comment (optional)';
const GREEN_PARK_TO_ANGEL = { from: '940GZZLUGPK', to: '940GZZLUAGL' };

function openCycleRoute(endpoints, options = {}) {
  const params = { ...endpoints, time: WEEKDAY_MORNING };
  return renderScreen('CycleRoute', params, { now: WEEKDAY_MORNING, ...options });
}

function openFeedback(options = {}) {
  return renderScreen('CycleFeedback', { journeyHash: 'abc' }, options);
}

async function submitFeedback(comment) {
  fireEvent.press(screen.getByRole('radio', { name: /^4 out of 5/ }));
  fireEvent.changeText(screen.getByLabelText(COMMENT_LABEL), comment);
  fireEvent.press(await screen.findByRole('button', { name: 'Send feedback' }));
}

describe('the route', () => {
  test('is drawn over the geography', async () => {
    await openCycleRoute(GREEN_PARK_TO_ANGEL);

    await waitFor(() => expect(findMapElement('map-layer-water')?.props.d).toMatch(/^M/));

    expect(findMapElement('map-route-cycle')).toBeDefined();
  });

  test('changes with the selected profile', async () => {
    await openCycleRoute(GREEN_PARK_TO_ANGEL);
    const [otherTab] = await screen.findAllByRole('tab', { name: /Balanced|Fastest/ });
    const quietestPath = findMapElement('map-route-cycle').props.d;

    fireEvent.press(otherTab);

    await waitFor(() => expect(findMapElement('map-route-cycle').props.d).not.toBe(quietestPath));
  });

  test('marks a tapped step on the map', async () => {
    await openCycleRoute(GREEN_PARK_TO_ANGEL);
    const steps = await screen.findAllByHintText('Shows this step on the map');

    fireEvent.press(steps[2]);

    await waitFor(() => expect(findMapElement('map-selection')).toBeDefined());
  });

  test.each([1, 2])(
    'repeats a tapped step in a banner at a text scale of %d',
    async (textScale) => {
      setTextScale(textScale);
      await openCycleRoute(GREEN_PARK_TO_ANGEL);

      fireEvent.press(await screen.findByText(/^Head /));

      expect(screen.getAllByText(/^Head /)).toHaveLength(2);
    },
  );

  test('draws a shuttle leg dotted', async () => {
    await openCycleRoute({ from: '940GZZDLRVC', to: '940GZZLUNGW' });

    await screen.findByRole('button', { name: 'Give feedback' });

    expect(findMapElement('map-route-shuttle').props.strokeDasharray).toHaveLength(2);
  });

  test('between a location and itself has a plain message', async () => {
    await openCycleRoute({ from: '940GZZLUGPK', to: '940GZZLUGPK' });

    expect(
      await screen.findByText('The start and the destination are the same place.'),
    ).toBeOnTheScreen();
  });

  test('loads by itself on reconnection', async () => {
    const app = await openCycleRoute(GREEN_PARK_TO_ANGEL, { isOnline: false });
    await screen.findByText("You're offline");

    await app.setOnline(true);

    expect(await screen.findByLabelText(/^Time, \d+ minutes/)).toBeOnTheScreen();
  });
});

describe('feedback', () => {
  test('requires a rating', async () => {
    await openFeedback();

    fireEvent.press(screen.getByRole('button', { name: 'Send feedback' }));

    expect(await screen.findByText('Choose a rating first.')).toBeOnTheScreen();
  });

  test('with a comment of 501 characters is not sent', async () => {
    const app = await openFeedback();

    await submitFeedback('a'.repeat(501));

    expect(await screen.findByText(/^501 of 500 characters. Shorten/)).toBeOnTheScreen();
    expect(app.requestPaths).not.toContain('/postCycleFeedback');
  });

  test('keeps the comment after a failure', async () => {
    const rejectRequest = () => Promise.reject(new HttpError(503, 'unavailable', 'unavailable'));
    await openFeedback({ wrapApi: (api) => ({ ...api, postJson: rejectRequest }) });

    await submitFeedback('The bridge is closed');

    expect(await screen.findByText(/^Your feedback wasn't sent/)).toBeOnTheScreen();
    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('The bridge is closed');
  });

  test('asks before discarding a comment', async () => {
    await openFeedback();
    fireEvent.changeText(screen.getByLabelText(COMMENT_LABEL), 'The bridge is closed');

    fireEvent.press(await screen.findByRole('button', { name: 'Back' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

    await waitFor(() => expect(screen.queryByLabelText(COMMENT_LABEL)).not.toBeOnTheScreen());
  });
});
