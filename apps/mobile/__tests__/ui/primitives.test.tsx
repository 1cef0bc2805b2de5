import { NavigationContainer } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance, Dimensions, Modal, ScrollView } from 'react-native';
import { ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';

import { listAnnouncements } from '../../../../test/support/announcements';
import { ThemeProvider, useIsLargeText, useReduceMotion } from '../../src/theme';
import {
  Button,
  ListRow,
  ModalSheet,
  ScreenFooter,
  StaleBanner,
  SwitchRow,
  Text,
  TextField,
  ToastProvider,
  useRefreshControl,
  useScrollDivider,
  useToast,
} from '../../src/ui';

function createProviders({ textScale = 1, systemFontScale = 1, width = 390 } = {}) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale: systemFontScale } });
  return {
    wrapper: ({ children }) => (
      <ThemeProvider appearance="light" textScale={textScale}>
        <ToastProvider>{children}</ToastProvider>
      </ThemeProvider>
    ),
  };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-06-02T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('textScale multiplies the font size', () => {
  render(<Text>Brixton</Text>, createProviders({ textScale: 2 }));

  expect(screen.getByText('Brixton')).toHaveStyle({ fontSize: 30 });
});

test.each([
  [{ width: 320 }, false],
  [{ textScale: 1.2 }, false],
  [{ textScale: 2 }, true],
  [{ systemFontScale: 2 }, true],
  [{ textScale: 1.2, systemFontScale: 1.2 }, true],
])('useIsLargeText with %j returns %s', (options, expected) => {
  expect(renderHook(useIsLargeText, createProviders(options)).result.current).toBe(expected);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the appearance %s sets the native colour scheme to %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  render(<ThemeProvider appearance={appearance} textScale={1} />);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test('follows a change of Reduce Motion while the app runs', () => {
  // Reanimated warns that its launch setting is overridden.
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { result } = renderHook(useReduceMotion, createProviders());
  const [, notifyChange] = AccessibilityInfo.addEventListener.mock.lastCall;

  act(() => notifyChange(true));

  expect(result.current).toBe(true);
  expect(screen.UNSAFE_getByType(ReducedMotionConfig).props.mode).toBe(ReduceMotion.Always);
});

test.each([
  ['Heathrow Terminals 2 & 3', 'Heathrow Terminals 2_&_3'],
  ['Platform 1 · Every 2 min', 'Platform_1_· Every_2_min'],
  ['Sat 16 Jan 04:30 to Mon 18 Jan 01:29', 'Sat_16_Jan_04:30 to Mon_18_Jan_01:29'],
  ['£2 more', '£2 more'],
])('"%s" has no-break spaces at the underscores of "%s"', (text, expectedText) => {
  render(<Text>{text}</Text>, createProviders());

  expect(screen.getByText(text).props.children).toBe(expectedText.replaceAll('_', '\u00A0'));
});

test('a scroll event does not render the owner of a scroll divider', () => {
  const List = jest.fn(function List() {
    return <ScrollView testID="list" onScroll={useScrollDivider().onScroll} />;
  });
  render(<List />, createProviders());
  List.mockClear();

  fireEvent.scroll(screen.getByTestId('list'), { nativeEvent: { contentOffset: { y: 40 } } });

  expect(List).not.toHaveBeenCalled();
});

describe('a pull to refresh whose request stays pending', () => {
  afterEach(() => act(() => onlineManager.setOnline(true)));

  test.each([
    { isOnlineBefore: true, isOnlineAfter: true, isRefreshing: true },
    { isOnlineBefore: true, isOnlineAfter: false, isRefreshing: false },
    { isOnlineBefore: false, isOnlineAfter: false, isRefreshing: false },
  ])(
    'shows its indicator only while online: %j',
    ({ isOnlineBefore, isOnlineAfter, isRefreshing }) => {
      onlineManager.setOnline(isOnlineBefore);
      const { result } = renderHook(
        () => useRefreshControl(() => new Promise(() => {})),
        createProviders(),
      );

      act(() => result.current.props.onRefresh());
      act(() => onlineManager.setOnline(isOnlineAfter));

      expect(result.current.props.refreshing).toBe(isRefreshing);
    },
  );
});

test('a multiline field leaves scrolling to its screen', () => {
  render(<TextField label="Comment" multiline />, createProviders());

  expect(screen.getByLabelText('Comment')).toHaveProp('scrollEnabled', false);
});

test('a loading button ignores a press', () => {
  const handlePress = jest.fn();
  render(<Button label="Pay" isLoading onPress={handlePress} />, createProviders());

  fireEvent.press(screen.getByRole('button', { name: 'Pay', busy: true }));

  expect(handlePress).not.toHaveBeenCalled();
});

test('a row has one label for its title and subtitle', () => {
  render(<ListRow title="Tate Modern" subtitle="Bankside" />, createProviders());

  expect(screen.getByLabelText('Tate Modern, Bankside')).toBeVisible();
});

test('a press on a switch row inverts its value', () => {
  const handleValueChange = jest.fn();
  render(
    <SwitchRow title="Avoid stairs" value onValueChange={handleValueChange} />,
    createProviders(),
  );

  fireEvent.press(screen.getByRole('switch', { name: 'Avoid stairs', checked: true }));

  expect(handleValueChange).toHaveBeenCalledWith(false);
});

test("a field's error is announced", () => {
  render(<TextField label="Name" error="Enter your name." />, createProviders());

  expect(listAnnouncements()).toContainEqual('Enter your name.');
});

test('a password field can show its text', async () => {
  render(<TextField label="Password" secureTextEntry />, createProviders());

  fireEvent.press(await screen.findByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test("Android's back button closes a modal sheet", () => {
  const handleClose = jest.fn();
  render(<ModalSheet isVisible title="Choose dates" onClose={handleClose} />, createProviders());

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(handleClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['2027-06-02T08:12:00Z', 'Last updated 09:12'],
  ['2027-06-01T08:12:00Z', 'Last updated 09:12 on Tue 1 Jun'],
])('data from %s reads "%s"', (updatedAt, expectedText) => {
  render(<StaleBanner updatedAt={updatedAt} />, createProviders());

  expect(screen.getByText(expectedText)).toBeVisible();
});

describe('toast', () => {
  beforeEach(() => {
    const { result } = renderHook(useToast, createProviders());
    act(() => result.current.showToast({ message: 'Journey saved' }));
  });

  test('is announced', () => {
    expect(listAnnouncements()).toContainEqual('Journey saved');
  });

  test('is at the bottom edge of a screen without a bottom bar', () => {
    expect(screen.getByTestId('toast')).toHaveStyle({ bottom: 12 });
  });

  test('is dismissed after its timeout', () => {
    const toast = screen.getByText('Journey saved');

    act(() => jest.advanceTimersByTime(5_000));

    expect(toast).not.toBeOnTheScreen();
  });
});

test('a toast is above the footer', () => {
  function SaveButton() {
    const { showToast } = useToast();
    return <Button label="Save" onPress={() => showToast({ message: 'Journey saved' })} />;
  }
  render(
    <NavigationContainer>
      <ScreenFooter testID="footer">
        <SaveButton />
      </ScreenFooter>
    </NavigationContainer>,
    createProviders(),
  );
  fireEvent(screen.getByTestId('footer'), 'layout', { nativeEvent: { layout: { height: 100 } } });

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: 112 });
});
