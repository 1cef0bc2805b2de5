import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { PROJECT_ID } from '../../dev/addresses';
import { findMapElement } from '../support/mapGestures';
import { renderAppOnEmulators } from '../support/renderApp';

/** The Admin SDK does not load under the phone presets, so this uses the emulator's REST API. */
async function listStoredFeedback(comment) {
  const documentsUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  const fieldFilter = {
    field: { fieldPath: 'comment' },
    op: 'EQUAL',
    value: { stringValue: comment },
  };
  const response = await fetch(`${documentsUrl}:runQuery`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify({
      structuredQuery: { from: [{ collectionId: 'cycleFeedback' }], where: { fieldFilter } },
    }),
  });
  return (await response.json()).flatMap(({ document }) => document?.fields ?? []);
}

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
  expect(await listStoredFeedback(comment)).toMatchObject([{ rating: { integerValue: '2' } }]);
});
