import { screen } from '@testing-library/react-native';

import { renderRolePlay, sendAnswers } from '@dev/testing/render-role-play';
import { enterText } from '@dev/testing/user-actions';

const UNSAFE_ANSWER = 'It is not isolated yet';

it.each([
  ['first answer', []],
  ['retry', [UNSAFE_ANSWER]],
])('restores a half-typed %s after a restart', async (_description, sentAnswers) => {
  const app = await renderRolePlay({ isOnline: false });
  await sendAnswers(...sentAnswers);
  await enterText('Your answer', 'Conveyor 2 is');
  await app.setOnline(true);
  await app.restart('/roleplay/lockout');

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Conveyor 2 is');
});

it('does not restore an answer that was sent', async () => {
  const app = await renderRolePlay({ isOnline: false });
  await sendAnswers(UNSAFE_ANSWER);
  await app.restart('/roleplay/lockout');

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
});
