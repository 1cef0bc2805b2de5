import { buildTap } from '../support/accountClient';
import { setUpAccountServer } from '../support/accountServer';

const server = setUpAccountServer();
const BUS_FIELDS = { mode: 'bus', entry: 'Bus 38', exit: null, zones: [] };
let user;
let card;

beforeEach(async () => {
  ({ user, card } = await server.createUserWithCard());
});

async function listFares() {
  const { taps } = await server.getHistory(user, card);
  return taps.toReversed().map(({ farePence, note }) => [farePence, note]);
}

test('a fare can take the balance below zero', async () => {
  await server.recordTaps(card, [buildTap('2026-11-20T08:00:00Z')]);

  expect(await server.getBalance(user)).toBe(-360);
});

test('a tap id is charged once, within a request and across requests', async () => {
  const tap = buildTap('2026-11-20T08:00:00Z');

  await server.recordTaps(card, [tap, tap]);
  await server.recordTaps(card, [{ ...tap, at: '2026-11-02T08:00:00Z' }]);

  expect(await server.getBalance(user)).toBe(-360);
});

test('the daily cap applies across requests', async () => {
  for (const hour of ['07', '08', '09', '12']) {
    await server.recordTaps(card, [buildTap(`2026-11-20T${hour}:00:00Z`)]);
  }

  expect(await server.getBalance(user)).toBe(-890);
});

test('a late tap re-prices the later taps of its day', async () => {
  await server.recordTaps(card, [
    buildTap('2026-11-20T08:00:00Z'),
    buildTap('2026-11-20T09:00:00Z'),
  ]);

  await server.recordTaps(card, [buildTap('2026-11-20T07:00:00Z')]);

  expect(await listFares()).toEqual([
    [360, null],
    [360, null],
    [170, 'dailyCap'],
  ]);
});

test('the weekly cap applies to days that arrive in reverse order', async () => {
  for (const day of ['15', '14', '13', '12', '11', '10', '09']) {
    await server.recordTaps(
      card,
      ['10', '12', '14'].map((hour) => buildTap(`2026-11-${day}T${hour}:00:00Z`)),
    );
  }

  expect(await server.getBalance(user)).toBe(-4470);
});

test("a new week does not re-price the previous week's capped Sunday", async () => {
  const days = ['09', '10', '11', '12', '13', '14', '15'];
  await server.recordTaps(
    card,
    days.flatMap((day) =>
      ['10', '12', '14'].map((hour) => buildTap(`2026-11-${day}T${hour}:00:00Z`)),
    ),
  );

  await server.recordTaps(card, [buildTap('2026-11-16T12:00:00Z')]);

  expect(await server.getBalance(user)).toBe(-4470 - 310);
});

test('a Hopper window continues into a new capping week', async () => {
  await server.recordTaps(card, [buildTap('2026-11-16T04:10:00Z', BUS_FIELDS)]);

  await server.recordTaps(card, [buildTap('2026-11-16T04:40:00Z', BUS_FIELDS)]);

  expect(await listFares()).toEqual([
    [185, null],
    [0, 'hopper'],
  ]);
});

test('a missing touch-out costs the maximum fare', async () => {
  await server.recordTaps(card, [
    buildTap('2026-11-20T08:00:00Z', { exit: undefined, zones: [2] }),
  ]);

  expect(await listFares()).toEqual([[940, 'incomplete']]);
});

test.each([
  ['taps.1.at', { at: '2026-11-20T20:06:00Z' }],
  ['taps.1.at', { at: '2026-09-25T19:59:00Z' }],
  ['taps.1.zones', { zones: [] }],
  ['taps.1.entry', { entry: null, exit: null }],
  ['taps.1.exitAt', { exitAt: '2026-11-20T07:00:00Z' }],
])('an invalid %s (%j) rejects the whole request', async (fieldPath, fields) => {
  const taps = [buildTap('2026-11-20T07:00:00Z'), buildTap('2026-11-20T08:00:00Z', fields)];

  await expect(server.recordTaps(card, taps)).rejects.toThrow(`400: ${fieldPath}`);
  expect(await listFares()).toEqual([]);
});
