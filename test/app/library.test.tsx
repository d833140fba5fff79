import { screen } from '@testing-library/react-native';

import {
  copyInOtherApp,
  fillField,
  getSwitchValue,
  openScreen,
  press,
  renderApp,
  restartApp,
  setSwitch,
} from '../renderApp';
import { installFakeTimers, REDIRECTS_ON, SHORT_URL } from '../simulation';

installFakeTimers();

async function searchLibrary(query: string) {
  await openScreen('Library');
  await fillField('Search rules', query);
}

test('a search without a match names the query and can be cleared', async () => {
  await renderApp();
  await searchLibrary('(zzzz');
  expect(screen.getByText("No built-in rule matches '(zzzz'")).toBeOnTheScreen();
  await press('Clear');
  expect(screen.getAllByTestId('library-row').length).toBeGreaterThan(5);
});

test('a follow-redirect rule that is turned off stays off and sends nothing', async () => {
  const phone = await renderApp({ settings: REDIRECTS_ON });
  await searchLibrary('bit.ly');
  await setSwitch('Use Bitly short link', false);
  await restartApp(phone);
  await copyInOtherApp(phone, SHORT_URL);
  await searchLibrary('bit.ly');
  expect(getSwitchValue('Use Bitly short link')).toBe(false);
  expect(phone.redirectResolver.callCount).toBe(0);
});

test('switches are disabled while the master switch is off', async () => {
  await renderApp();
  await searchLibrary('bit.ly');
  expect(screen.getByText("Short links aren't being expanded")).toBeOnTheScreen();
  const { props } = screen.getByLabelText('Use Bitly short link');
  expect(props.disabled ?? !props.enabled).toBe(true);
});

test("a rule's test field shows the chain", async () => {
  await renderApp();
  await searchLibrary('Strip UTM');
  await press(/Strip UTM/);
  await fillField('Test link', 'https://a.example/?utm_id=1');
  expect(screen.getByText('https://a.example/')).toBeOnTheScreen();
  expect(screen.getByText('This rule')).toBeOnTheScreen();
});
