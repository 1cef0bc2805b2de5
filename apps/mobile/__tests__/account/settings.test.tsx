import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ADDRESSES } from '../../../../test/support/accountClient';
import { renderAccountTab } from '../../../../test/support/accountDriver';
import { pressControl } from '../../../../test/support/controls';
import { darkColors } from '../../src/theme';

async function renderSettings(options = {}) {
  const app = await renderAccountTab({ isOnline: false, ...options });
  await app.openScreen('Settings');
  return app;
}

test.each([
  ['signed out', {}, 'Create account'],
  ['offline', { isOnline: false }, "You're offline"],
  [
    'outside the region',
    { headers: { 'X-Forwarded-For': ADDRESSES.unitedStates } },
    /only available in the UK/,
  ],
])('Settings is reachable %s', async (_description, options, accountTabText) => {
  const app = await renderAccountTab(options);
  await screen.findByText(accountTabText);

  await pressControl('Settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test.each([
  [/^Default travel options/, /^Default/],
  ['Arrival alerts', 'Arrival alerts'],
  ['Text and accessibility help', 'Text and accessibility'],
  ['Privacy', 'On this phone'],
])('the row %s opens its screen', async (rowName, expectedHeading) => {
  await renderSettings();

  await pressControl(rowName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});

test.each([
  ['Dark', { color: darkColors.textPrimary }],
  ['Twice the size', { fontSize: 32 }],
])('the appearance choice "%s" survives a restart', async (choiceName, expectedStyle) => {
  const app = await renderSettings();
  await pressControl(/^Appearance/);

  await pressControl(choiceName, 'radio');
  await app.restartApp();
  await app.openScreen('Settings');

  expect(screen.getByText('Privacy')).toHaveStyle(expectedStyle);
});

test('About shows every credit that the data licences require', async () => {
  const requiredCredits = [
    'Powered by TfL Open Data',
    'Geomni UK Map data',
    'Open Government Licence v3.0',
    'Powered by National Rail Enquiries',
    'Rail Delivery Group',
    '© OpenStreetMap contributors',
    'National Cycle Network © Walk Wheel Cycle Trust',
    'Contains OS data © Crown copyright and database right 2026',
    'GeoNames',
    'Contains Royal Mail data',
    'Ordnance Survey and National Statistics data',
    'DB-IP',
  ];
  await renderSettings();

  await pressControl('About');

  const missingCredits = requiredCredits.filter(
    (credit) => screen.queryAllByText(credit, { exact: false }).length === 0,
  );
  expect(missingCredits).toEqual([]);
});

test('support e-mail goes to the address in the build settings', async () => {
  await renderSettings({ services: { supportEmail: 'support@example.com' } });
  await pressControl('Help and support');

  await pressControl(/^E-mail support/);

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:support@example.com');
});

test('a build without a support address offers no e-mail', async () => {
  await renderSettings();

  await pressControl('Help and support');

  expect(screen.getByText('Common questions')).toBeVisible();
  expect(screen.queryByText('E-mail support')).toBeNull();
});
