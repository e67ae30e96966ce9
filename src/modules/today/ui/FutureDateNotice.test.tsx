import { screen } from '@testing-library/react-native';

import { FakeClock } from '@dev/services/fake-clock';
import { TEST_ACCOUNT } from '@dev/testing/fake-api-server';
import { renderApp } from '@dev/testing/render-app';

const TITLE = 'Your phone’s date is ahead';
const SERVER_TIME = '2027-01-12T15:00:00.000Z';
const FUTURE_TIME = '2027-01-14T15:00:00.000Z';

function renderToday(clock) {
  return renderApp({
    clock,
    configureServer: (server) => {
      server.clock = new FakeClock(SERVER_TIME);
    },
  });
}

it("shows when the phone's date is two days ahead of the server's", async () => {
  await renderToday(new FakeClock(FUTURE_TIME));
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

it('is hidden in a time zone that has reached the next date', async () => {
  await renderToday(new FakeClock(SERVER_TIME, 'Pacific/Auckland'));
  expect(screen.queryByText(TITLE)).toBeNull();
});

it('is hidden once the date is corrected, without a sync', async () => {
  const app = await renderToday(new FakeClock(FUTURE_TIME));
  await app.setOnline(false);
  app.clock.now = SERVER_TIME;
  await app.restart();
  expect(screen.queryByText(TITLE)).toBeNull();
});

it('is hidden for a stored snapshot without serverTime', async () => {
  const app = await renderToday(new FakeClock(FUTURE_TIME));
  await app.setOnline(false);
  const key = `user:${TEST_ACCOUNT.id}:snapshot`;
  const snapshot = JSON.parse(await app.services.storage.getItem(key));
  await app.services.storage.multiSet([
    [key, JSON.stringify({ ...snapshot, serverTime: undefined })],
  ]);
  await app.restart();

  expect(screen.getByText('Today’s plan')).toBeOnTheScreen();
  expect(screen.queryByText(TITLE)).toBeNull();
});
