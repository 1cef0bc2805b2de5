import indexConfig from '../../firestore.indexes.json';
import { buildTap } from '../support/accountClient';
import { setUpAccountServer } from '../support/accountServer';
import { recordCompositeIndexes } from '../support/firestoreRecorder';

const NOW = '2020-01-10T12:00:00Z';
const server = setUpAccountServer(NOW);

function listUniqueIndexes(indexes) {
  return [...new Set(indexes.map((index) => JSON.stringify(index)))].sort();
}

test('firestore.indexes.json has exactly the composite indexes that the queries need', async () => {
  const indexes = recordCompositeIndexes();

  const { user, card } = await server.createUserWithCard({ balancePence: 1000 });
  const { cardLink } = await server.callFunction('addCard', { type: 'contactless' }, user);
  await server.completeCheckout(cardLink.providerRef, 'succeeded');
  await server.recordTaps(card, [buildTap(NOW)]);
  await server.getAccount(user);
  await server.getHistory(user, card);
  await server.functions.reconcilePayments.run();
  await server.functions.deleteExpiredHistory.run();
  await server.callFunction('deleteAccount', {}, user);

  expect(listUniqueIndexes(indexes)).toEqual(listUniqueIndexes(indexConfig.indexes));
});
