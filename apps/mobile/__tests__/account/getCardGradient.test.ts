import { getCardGradient } from '../../src/screens/account/cards/getCardGradient';

function buildCards(type, cardCount) {
  return Array.from({ length: cardCount }, (_, index) => ({
    id: `card-${index}`,
    type,
    last4: '1234',
    status: 'active',
  }));
}

function listGradients(cards, accountCards = cards) {
  return cards.map((card) => getCardGradient(card, accountCards));
}

test.each(['storedValue', 'contactless'])('four %s cards have distinct gradients', (type) => {
  expect(new Set(listGradients(buildCards(type, 4))).size).toBe(4);
});

test('a card keeps its gradient when the list is reordered', () => {
  const cards = buildCards('storedValue', 4);

  expect(listGradients(cards, [...cards].reverse())).toEqual(listGradients(cards));
});

test('a card takes its preferred gradient when none is unused', () => {
  const gradients = listGradients(buildCards('storedValue', 5));

  expect(gradients[4]).toBe(gradients[0]);
});
