import { HELP_ANSWER, ISOLATION_ANSWER } from '@caplamp/domain/roleplay/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderRolePlay, sendAnswers } from '@dev/testing/render-role-play';

it('shows the model phrase of the branch that the learner chose', async () => {
  await renderRolePlay();
  await sendAnswers(ISOLATION_ANSWER, 'Please send help, it is heavy.');

  fireEvent.press(screen.getAllByRole('button', { name: 'Model phrase' }).at(-1));

  expect(screen.getByText(HELP_ANSWER)).toBeOnTheScreen();
});
