import { ISOLATION_ANSWER, LOCKOUT_SCENARIO } from '@caplamp/domain/roleplay/testing';
import { screen } from '@testing-library/react-native';

import { advanceTimers } from '@dev/testing/render-app';
import { pressControl } from '@dev/testing/user-actions';
import { createCatalogueItems, renderRolePlay, sendAnswers } from '@dev/testing/render-role-play';

const BRIEF_URL = '/scenario/lockout';

async function renderInterruptedSession() {
  const app = await renderRolePlay();
  await sendAnswers(ISOLATION_ANSWER);
  await app.restart(BRIEF_URL);
  return app;
}

it.each(['Plant', 'Fitter', 'Work safely', 'Say again.', /Practice only/, /reaches nobody/])(
  'shows %s',
  async (text) => {
    await renderRolePlay({ url: BRIEF_URL });

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

it('starts the role-play', async () => {
  const app = await renderRolePlay({ url: BRIEF_URL });
  await pressControl('Start role-play');

  expect(app.getPathname()).toBe('/roleplay/lockout');
});

it.each([BRIEF_URL, '/roleplay/lockout'])('locks %s above level + 1', async (url) => {
  await renderRolePlay({
    url,
    catalogueItems: createCatalogueItems([{ ...LOCKOUT_SCENARIO, level: 'B1' }]),
  });

  expect(screen.getByText('Opens when you reach A2')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start role-play' })).toBeNull();
});

it.each(['/scenario/unknown', '/roleplay/unknown'])('offers the course for %s', async (url) => {
  await renderRolePlay({ url });

  expect(screen.getByText('This is no longer in the course')).toBeOnTheScreen();
});

it('resumes an interrupted session', async () => {
  await renderInterruptedSession();
  await pressControl('Resume at turn 2 of 2');

  expect(screen.getByText('What is next?')).toBeOnTheScreen();
});

it('abandons an interrupted session to start again', async () => {
  const app = await renderInterruptedSession();
  await pressControl('Start again');
  await pressControl('Yes, start again');
  await advanceTimers(5000);

  expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  expect(app.server.appliedOperations).toMatchObject([{ type: 'abandon_session' }]);
});
