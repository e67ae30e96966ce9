import { ISOLATION_ANSWER, START_ANSWER } from '@caplamp/domain/roleplay/testing';
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { createLessonItem } from '@dev/testing/lesson-fixtures';
import { advanceTimers, renderApp } from '@dev/testing/render-app';
import { renderRolePlay, sendAnswers } from '@dev/testing/render-role-play';
import { createScorecard } from '@dev/testing/scorecard-fixtures';
import { pressControl } from '@dev/testing/user-actions';
import { createVocabItem, createVocabSet } from '@dev/testing/vocabulary-fixtures';

const UNSAFE_ANSWER = 'It is not isolated yet';

function renderScorecard(overrides, options = {}) {
  const scorecards = { first: createScorecard({ id: 'first', ...overrides }) };
  return renderApp({ url: '/scorecard/first', records: { scorecards }, ...options });
}

async function finishRolePlay(...answers) {
  await sendAnswers(...answers);
  await pressControl('See my scorecard');
}

describe('after a role-play', () => {
  it('lists an error that a retry fixed under Correct, without a penalty', async () => {
    await renderRolePlay();
    await finishRolePlay(UNSAFE_ANSWER, ISOLATION_ANSWER, START_ANSWER);

    expect(screen.getByText('Fixed on a retry: Practice of isolation')).toBeOnTheScreen();
    expect(screen.getByText(`“${UNSAFE_ANSWER}”`)).toBeOnTheScreen();
    expect(screen.getByText('The score rates only your English')).toBeOnTheScreen();
  });

  it('counts the corrected turns in the verdict', async () => {
    const { server } = await renderRolePlay();
    server.setRoute('POST /ai/safety-check', () => ({ violatedRuleIds: [] }));
    await finishRolePlay(UNSAFE_ANSWER, ISOLATION_ANSWER, START_ANSWER);

    expect(screen.getByText('Safe after 1 correction')).toBeOnTheScreen();
  });

  it('is not fully checked when the role-play was offline', async () => {
    await renderRolePlay({ isOnline: false });
    await finishRolePlay(ISOLATION_ANSWER, START_ANSWER);

    expect(screen.getByText('Not fully checked yet')).toBeOnTheScreen();
  });

  it('does not count an unchecked turn as safe', async () => {
    await renderRolePlay({ isOnline: false });
    await finishRolePlay(ISOLATION_ANSWER, START_ANSWER);

    expect(screen.getByText('Accepted first time: 2 of 2')).toBeOnTheScreen();
  });

  it('shares only the verified words of an answer', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderRolePlay();
    await finishRolePlay(`${ISOLATION_ANSWER} Ben has my key.`, START_ANSWER);
    await pressControl('Share');

    const { message } = share.mock.lastCall[0];
    expect(message).toContain('“Conveyor 2 is isolated”');
    expect(message).not.toContain('Ben has my key');
  });

  it('starts the role-play again on "Try again"', async () => {
    await renderRolePlay();
    await finishRolePlay(ISOLATION_ANSWER, START_ANSWER);
    await pressControl('Try again');

    expect(screen.getByText('Task of lockout.state')).toBeOnTheScreen();
  });
});

it('says that the score omits a safety error that the server found later', async () => {
  const safetyError = {
    ruleId: 'removed',
    nodeId: 'node',
    said: 'Yes',
    span: null,
    corrected: 'No.',
    penalized: false,
  };
  await renderScorecard({ safetyErrors: [safetyError] });

  expect(screen.getByText('1 safety error to fix')).toBeOnTheScreen();
  expect(screen.getByText('The score rates only your English')).toBeOnTheScreen();
});

it("does not call a lesson's safety error a late finding", async () => {
  const safetyError = { ruleId: 'removed', said: 'Yes', corrected: 'No.', penalized: false };
  await renderScorecard({
    kind: 'lesson',
    safetyErrors: [{ ...safetyError, nodeId: 'exercise', span: null }],
  });

  expect(screen.queryByText(/Found after the role-play/)).not.toBeOnTheScreen();
});

it('replaces a provisional score when the feedback arrives', async () => {
  const { server } = await renderScorecard({ kind: 'lesson', pendingFeedbackCount: 1 });
  expect(screen.getByText('Feedback pending')).toBeOnTheScreen();

  server.records.scorecards.first = createScorecard({ id: 'first', kind: 'lesson', score: 91 });
  await advanceTimers(5000);
  expect(screen.getByLabelText('Score 91 out of 100')).toBeOnTheScreen();
});

it('shows feedback that arrives just after a reconnection, however long the wait was', async () => {
  const { server, setOnline } = await renderScorecard({ kind: 'lesson', pendingFeedbackCount: 1 });
  await advanceTimers(600_000);
  await setOnline(false);
  await setOnline(true);

  server.records.scorecards.first = createScorecard({ id: 'first', kind: 'lesson', score: 91 });
  await advanceTimers(10_000);
  expect(screen.getByLabelText('Score 91 out of 100')).toBeOnTheScreen();
});

it('says that pending feedback waits for a connection when offline', async () => {
  await renderScorecard({ kind: 'lesson', pendingFeedbackCount: 1 }, { isOnline: false });
  expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
});

it('shows the example sentence of a missed term', async () => {
  const catalogueItems = [createVocabSet([createVocabItem('isolator')])];
  const correct = [{ kind: 'key_terms_missed', terms: ['isolator'] }];
  await renderScorecard({ correct }, { catalogueItems });

  expect(screen.getByText('“Check the isolator first.”')).toBeOnTheScreen();
});

it('names the term of the example beside a missed regional variant', async () => {
  const berm = createVocabItem('berm', { regionalVariants: [{ region: 'AU', term: 'windrow' }] });
  const correct = [{ kind: 'key_terms_missed', terms: ['windrow'] }];
  await renderScorecard({ correct }, { catalogueItems: [createVocabSet([berm])] });

  expect(screen.getByText('windrow / berm')).toBeOnTheScreen();
});

it('shows the question of a quoted choice', async () => {
  const exercise = { id: 'count', type: 'choice', prompt: 'How many people are missing?' };
  const maintain = [{ kind: 'correct_answer', exerciseId: 'count', quote: '0' }];
  await renderScorecard(
    { kind: 'lesson', refId: 'hazards', maintain },
    { catalogueItems: [createLessonItem([exercise])] },
  );

  expect(screen.getByText('How many people are missing?')).toBeOnTheScreen();
});

it('does not claim that there are no corrections while feedback is pending', async () => {
  await renderScorecard({ kind: 'lesson', pendingFeedbackCount: 1 });
  expect(screen.queryByText('No language corrections this time.')).not.toBeOnTheScreen();
});

it("shows the learner's report beside the model report", async () => {
  await renderScorecard({
    report: [{ fieldId: 'where', label: 'Where', value: 'at the mill', modelValue: 'Ball mill 2' }],
  });

  expect(screen.getByText('At the mill')).toBeOnTheScreen();
  expect(screen.getByText('Ball mill 2')).toBeOnTheScreen();
});

it('adds missed terms to review', async () => {
  const catalogueItems = [createVocabSet([createVocabItem('isolator')])];
  const { server } = await renderScorecard({ missedTerms: ['isolator'] }, { catalogueItems });
  await pressControl('Add 1 missed term to review');

  expect(Object.keys(server.records.cards)).toEqual(['isolator']);
});

it('shares the score and the feedback as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderScorecard({ maintain: [{ kind: 'key_terms_used', terms: ['isolator'] }] });
  await pressControl('Share');

  expect(share.mock.lastCall[0].message).toMatch(/Score 88 out of 100.*Maintain\n• .*isolator/s);
});

it('shows an error when the share sheet cannot open', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('Failed to open share dialog'));
  await renderScorecard();
  await pressControl('Share');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
});

describe('an older scorecard', () => {
  it('loads from the server', async () => {
    await renderApp({
      url: '/scorecard/old',
      configureServer: (server) => server.setRoute('GET /scorecards/old', () => createScorecard()),
    });
    expect(screen.getByText('Lock out the pump')).toBeOnTheScreen();
  });

  it('loads after a reconnection', async () => {
    const { server, setOnline } = await renderApp({ url: '/scorecard/old', isOnline: false });
    server.setRoute('GET /scorecards/old', () => createScorecard());
    await setOnline(true);

    expect(screen.getByText('Lock out the pump')).toBeOnTheScreen();
  });

  it('offers a retry offline', async () => {
    await renderApp({ url: '/scorecard/old', isOnline: false });
    expect(screen.getByText(/can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
