import { parseSettings } from '../../src/settings';

test('a blank setting is unset', () => {
  expect(parseSettings({ LIVE_FEED_URL: '', LIVE_FEED_KEY: ' ' })).toEqual({});
});

test("a secret's trailing newline is removed", () => {
  expect(parseSettings({ CARD_HASH_KEY: 'key\n' })).toEqual({ CARD_HASH_KEY: 'key' });
});

test.each([
  ['PAYMENT_GATEWAY_URL', 'gateway.example.com'],
  ['LIVE_FEED_REQUESTS_PER_MINUTE', 'many'],
])('an invalid %s throws an error that names it', (name, value) => {
  expect(() => parseSettings({ [name]: value })).toThrow(name);
});
