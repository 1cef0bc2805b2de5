import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '../support/controls';
import { queryDocuments } from '../support/emulatorDocuments';
import { findMapElement } from '../support/mapGestures';
import {
  chooseDepartureTime,
  chooseStation,
  GREEN_PARK_JUBILEE_LIFT,
  listJourneyLabels,
  openJourney,
} from '../support/planDriver';
import { renderAppOnEmulators } from '../support/renderApp';

test('Customised options', async () => {
  const app = await renderAppOnEmulators();
  await app.openTab('Plan');
  expect(screen.queryByText('Customised')).toBeNull();

  await pressControl('Options');
  await pressControl('Avoid escalators', 'switch');
  await pressControl('Done');
  expect(screen.getByRole('button', { name: 'Customised' })).toBeOnTheScreen();

  await pressControl('Reset');
  expect(screen.queryByText('Customised')).toBeNull();
  await pressControl('Options');
  expect(screen.getByRole('switch', { name: 'Avoid escalators' })).not.toBeChecked();
});

test('Multimodal results', async () => {
  const app = await renderAppOnEmulators({ scenario: {} });
  await app.openTab('Plan');
  await pressControl('Options');
  await pressControl('Cycle', 'checkbox');
  expect(screen.queryAllByRole('checkbox', { checked: false })).toEqual([]);
  await pressControl('Done');
  await chooseDepartureTime();

  await chooseStation('Where from?', 'Brixton');
  await chooseStation('Where to?', 'Heathrow Terminal 5');

  const labels = await listJourneyLabels();
  expect(labels.length).toBeLessThanOrEqual(5);
  for (const label of labels) expect(label).toMatch(/^\d+ minutes, .*(line|Bus|Cycle|Express)/);
});

test('Adjusted for access', async () => {
  const app = await renderAppOnEmulators({
    scenario: { brokenLiftIds: [GREEN_PARK_JUBILEE_LIFT] },
  });
  await app.openTab('Plan');
  await pressControl('Options');
  await pressControl('Step-free to platform', 'switch');
  await pressControl('Done');
  await chooseDepartureTime();

  await chooseStation('Where from?', 'Brixton');
  await chooseStation('Where to?', 'Wembley Park');
  expect(await screen.findByText('Lift out at Green Park (Lift 2).')).toBeOnTheScreen();
  await openJourney();

  expect(screen.getByText('Adjusted for access')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: /^Wembley Park/ })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: /^Green Park/ })).toBeNull();
});

test('Cycle feedback', async () => {
  const comment = `The turn is hard to see. ${randomUUID()}`;
  const app = await renderAppOnEmulators();
  await app.openScreen('CycleRoute', {
    from: '940GZZLUGPK',
    to: '940GZZLUAGL',
    time: new Date().toISOString(),
  });
  const feedbackButton = await screen.findByRole('button', { name: 'Give feedback' });
  expect(findMapElement('map-route-cycle')).toBeDefined();

  fireEvent.press(feedbackButton);
  fireEvent.press(await screen.findByRole('radio', { name: /^2 out of 5/ }));
  fireEvent.changeText(screen.getByLabelText('Comment (optional)'), comment);
  fireEvent.press(screen.getByRole('button', { name: 'Send feedback' }));

  expect(await screen.findByText('Thanks for your feedback')).toBeOnTheScreen();
  expect(await queryDocuments('cycleFeedback', 'comment', comment)).toMatchObject([
    { rating: { integerValue: '2' } },
  ]);
});
