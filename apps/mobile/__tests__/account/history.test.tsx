import {
  addDays,
  formatLondonIso,
  getLondonDate,
  getLondonEpochMs,
  SECONDS_PER_HOUR,
} from '@alight/core';
import { screen, waitFor } from '@testing-library/react-native';
import { parse } from 'papaparse';
import { TextInput } from 'react-native';

import { buildTap } from '../../../../test/support/accountClient';
import {
  accounts,
  createUserWithCard,
  renderCardScreen,
} from '../../../../test/support/accountDriver';
import { fillFields, pressControl } from '../../../../test/support/controls';

const BUS_RIDE = { mode: 'bus', entry: 'Bus 38', exit: null, zones: [] };

const textDatePicker = {
  Input: ({ label, value, onChange }) => (
    <TextInput accessibilityLabel={label} value={value} onChangeText={onChange} />
  ),
};

function getPastDate(dayCount) {
  return addDays(getLondonDate(Date.now()), -dayCount);
}

function buildPastTap(dayCount, hour, fields = {}) {
  return buildTap(
    formatLondonIso(getLondonEpochMs(getPastDate(dayCount), hour * SECONDS_PER_HOUR)),
    fields,
  );
}

async function renderWithTaps(routeName, taps, cardOptions = {}) {
  const { user, card } = await createUserWithCard(cardOptions);
  if (taps.length > 0) await accounts.recordTaps(card, taps);
  return renderCardScreen(
    routeName,
    { user, card },
    { services: { dateTimePicker: textDatePicker } },
  );
}

describe('History', () => {
  test('shows how the daily cap reduced fares', async () => {
    await renderWithTaps(
      'History',
      [10, 11, 12, 13].map((hour) => buildPastTap(1, hour)),
    );

    await screen.findByText('Yesterday');
    expect(screen.getByText('Fares £8.90')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Brixton to Green Park, 12:00, £.*, Daily cap reached$/),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Brixton to Green Park, 13:00, £0.00, Free after daily cap'),
    ).toBeOnTheScreen();
  });

  test('flags an incomplete journey', async () => {
    await renderWithTaps('History', [buildPastTap(1, 10, { exit: null, zones: [2] })]);

    expect(
      await screen.findByLabelText(/^Brixton, no touch out, .* Incomplete journey$/),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^1 incomplete journey cost you £/)).toBeOnTheScreen();
  });

  test('lists a payment once after duplicate and contradictory webhooks', async () => {
    const { user, card } = await createUserWithCard();
    const { providerRef } = await accounts.topUpCard(user, card, 1000);
    await accounts.completeCheckout(providerRef, 'succeeded');
    await accounts.completeCheckout(providerRef, 'failed');

    await renderCardScreen('History', { user, card });

    expect(await screen.findByLabelText(/^Top-up,/)).toHaveAccessibleName(/\+£10\.00$/);
  });

  test('offers 8 weeks when the last 7 days are empty', async () => {
    await renderWithTaps('History', [buildPastTap(50, 10)]);
    await screen.findByText('Nothing on these dates');

    await pressControl('Show 8 weeks');

    expect(await screen.findByText('Brixton to Green Park')).toBeOnTheScreen();
  });

  test('shows only the chosen dates', async () => {
    await renderWithTaps('History', [buildPastTap(20, 10, BUS_RIDE), buildPastTap(1, 10)]);
    await pressControl('Dates');

    await fillFields({ From: getPastDate(21), To: getPastDate(19) });
    await pressControl('Show history');

    await screen.findByText('Bus 38');
    expect(screen.queryByText('Brixton to Green Park')).toBeNull();
  });

  test('refuses a range longer than 8 weeks', async () => {
    await renderWithTaps('History', []);
    await pressControl('Dates');

    await fillFields({ From: getPastDate(60) });

    expect(screen.getByText('Choose up to 8 weeks at a time.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Show history' })).toBeDisabled();
  });

  test('exports CSV in which a formula stays text', async () => {
    const app = await renderWithTaps('History', [buildPastTap(1, 10, BUS_RIDE)], {
      label: '=SUM(1,"2")',
    });

    await pressControl('Export as CSV');

    const [, csvText] = app.services.fileExport.shareCsvFile.mock.lastCall;
    expect(parse(csvText).data).toEqual([
      ['Date', 'Start', 'End', 'Description', 'Fare (£)', 'Paid (£)', 'Note', 'Card'],
      [getPastDate(1), '10:00', '', 'Bus 38', '1.85', '', '', `'=SUM(1,"2")`],
    ]);
  });
});

describe('fare advice', () => {
  function listDailyTaps(dayCount) {
    return Array.from({ length: dayCount }, (_, index) =>
      [8, 12, 17].map((hour) => buildPastTap(index + 1, hour)),
    ).flat();
  }

  async function renderWithTravelcard() {
    const { user, card } = await createUserWithCard();
    await accounts.buyTravelcard(user, card, { startDate: getPastDate(0) });
    await renderCardScreen('CardDetail', { user, card });
  }

  test("shows progress to today's and this week's cap", async () => {
    await renderWithTaps('CardDetail', [buildTap(new Date().toISOString(), BUS_RIDE)]);

    expect(
      await screen.findByLabelText(/^Today's cap · Bus and tram, £1\.85 of £5\.55\. £3\.70 more/),
    ).toBeVisible();
    expect(screen.getByLabelText(/^Weekly cap · Bus and tram, £1\.85 of/)).toBeVisible();
  });

  test('gives the whole cap before the first fare', async () => {
    await renderCardScreen('CardDetail', await createUserWithCard());

    expect(await screen.findByText(/^After £[\d.]+, the rest of today is free/)).toBeVisible();
  });

  test('shows no cap while a Travelcard is valid', async () => {
    await renderWithTravelcard();

    await screen.findByText('Ready to collect');
    expect(screen.queryByLabelText(/Loading caps|Today's cap/)).toBeNull();
  });

  test('warns about a low balance', async () => {
    await renderWithTaps('CardDetail', []);

    expect(await screen.findByText('Your balance is low.')).toBeVisible();
  });

  test('limits the low balance notice to travel outside a valid Travelcard', async () => {
    await renderWithTravelcard();

    expect(await screen.findByText(/outside your Travelcard zones/)).toBeVisible();
  });

  test.each([
    ['Zones 1 to 2', /^About £[\d,]+ less$/],
    ['Zones 1 to 6', /^About £[\d,]+ more$/],
  ])(
    'compares a monthly Travelcard for %s with daily travel in zones 1 and 2',
    async (zonesLabel, expectedText) => {
      await renderWithTaps('TravelcardPurchase', listDailyTaps(22));

      await pressControl('Monthly', 'radio');
      await pressControl(zonesLabel, 'radio');

      expect(await screen.findByText(expectedText)).toBeVisible();
    },
  );

  test('makes no comparison from three days of history', async () => {
    const app = await renderWithTaps('TravelcardPurchase', listDailyTaps(3));

    await waitFor(() => expect(app.requestPaths).toContain('/history'));
    await waitFor(() => expect(app.services.queryClient.isFetching()).toBe(0));
    await pressControl('Monthly', 'radio');

    expect(screen.queryByText(/pay as you go/)).toBeNull();
  });
});
