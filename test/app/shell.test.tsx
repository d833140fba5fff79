import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '../../src/components/App';
import * as dates from '../../src/utils/dates';
import { copyInOtherApp, press, renderApp, runAndFlush } from '../renderApp';
import { createPhone, DIRTY_URL, installFakeTimers } from '../simulation';

installFakeTimers();
afterEach(() => jest.restoreAllMocks());

test('an idle poll causes no render, read or storage write', async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 12, 0, 0));
  const phone = await createPhone();
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={phone} />
    </Profiler>,
  );
  await runAndFlush();
  await copyInOtherApp(phone, DIRTY_URL);
  const getCounts = () => [
    onRender.mock.calls.length,
    phone.clipboard.readCount,
    phone.storage.writeCount,
  ];
  const expectedCounts = getCounts();

  await runAndFlush(undefined, 30_000);

  expect(getCounts()).toEqual(expectedCounts);
});

test('the splash screen stays until the stored data is loaded', async () => {
  const phone = await createPhone();
  render(<App services={phone} />);
  expect(phone.system.calls.getState()).toEqual([]);
  await runAndFlush();
  expect(phone.system.calls.getState()).toEqual(['hideSplashScreen']);
});

test('the app recovers from a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const phone = await renderApp();
  const formatAge = jest.spyOn(dates, 'formatAge').mockImplementation(() => {
    throw new Error('Simulated render failure');
  });
  await copyInOtherApp(phone, DIRTY_URL);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  formatAge.mockRestore();
  await press('Back to Home');

  expect(screen.getByText('Last cleaned')).toBeOnTheScreen();
});
