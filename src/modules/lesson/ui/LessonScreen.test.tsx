import { CHOICE_QUESTION, FREE_TEXT_QUESTION, GAP_QUESTION } from '@caplamp/domain/lesson/testing';
import { createLessonItem, EXPLANATION } from '@dev/testing/lesson-fixtures';
import { DOUBLE_TAP_DELAY_MS, pressGuardedButton } from '@dev/testing/press-guarded-button';
import { advanceTimers, renderApp } from '@dev/testing/render-app';
import { enterText, pressControl } from '@dev/testing/user-actions';
import { fireEvent, screen } from '@testing-library/react-native';

import { saveCatalogueChanges } from '@/lib/storage';

const LESSON_URL = '/lesson/hazards';
const SYNC_DELAY_MS = 5000;
const WRITTEN_ANSWER = 'There is oil on stairs.';
const FEEDBACK = { score: 80, maintain: ['You named the hazard.'], correct: ['Name the tank.'] };
const LISTENING_QUESTION = {
  ...CHOICE_QUESTION,
  type: 'audio_choice',
  audioText: 'Only the owner removes it.',
};

async function startLesson(questions, options) {
  const app = await renderApp({
    url: LESSON_URL,
    catalogueItems: [createLessonItem(questions)],
    ...options,
  });
  await pressGuardedButton('Start the exercises');
  return app;
}

async function submitText(text, buttonName = 'Check') {
  await enterText('Your answer', text);
  await pressGuardedButton(buttonName);
}

const submitWrittenAnswer = () => submitText(WRITTEN_ANSWER, 'Send for feedback');
const listOperations = (app, type) =>
  app.server.appliedOperations.filter((operation) => operation.type === type);

describe('route', () => {
  it('starts with the teaching step', async () => {
    await renderApp({ url: LESSON_URL, catalogueItems: [createLessonItem([GAP_QUESTION])] });
    expect(screen.getByText('For one thing.')).toBeOnTheScreen();
  });

  it('locks a lesson two levels above the learner', async () => {
    await renderApp({
      url: LESSON_URL,
      catalogueItems: [createLessonItem([GAP_QUESTION], { level: 'B1' })],
    });
    expect(screen.getByText('Opens when you reach A2')).toBeOnTheScreen();
  });

  it('offers the course for an unknown id', async () => {
    await renderApp({ url: LESSON_URL });
    expect(screen.getByRole('button', { name: 'Browse the course' })).toBeOnTheScreen();
  });
});

describe('keyed exercises', () => {
  it('marks the correct option after a wrong choice', async () => {
    await startLesson([CHOICE_QUESTION]);
    await pressControl('Anyone', 'radio');
    await pressGuardedButton('Check');
    expect(screen.getByLabelText('The owner, Correct answer')).toBeOnTheScreen();
  });

  it('shows the explanation after a wrong answer', async () => {
    await startLesson([GAP_QUESTION]);
    await submitText('insulated');
    expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
  });

  it('accepts an alternative in a gap', async () => {
    await startLesson([GAP_QUESTION]);
    await submitText('Locked out ');
    expect(screen.getByText('That’s right')).toBeOnTheScreen();
  });

  it('lists the other accepted answers of a gap', async () => {
    await startLesson([GAP_QUESTION]);
    await submitText('locked out');
    expect(screen.getByText('Also accepted: “isolated”')).toBeOnTheScreen();
  });

  it.each([
    ['blank', '  '],
    ['too long', 'a'.repeat(81)],
  ])('disables Check for a gap answer that is %s', async (_description, text) => {
    await startLesson([GAP_QUESTION]);
    await enterText('Your answer', text);
    expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
  });

  it('keeps the explanation on screen after a double tap on Check', async () => {
    await startLesson([GAP_QUESTION, CHOICE_QUESTION]);
    await submitText('isolated');
    await pressControl('Continue');
    expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
  });

  it('shows the transcript only after the answer', async () => {
    await startLesson([LISTENING_QUESTION]);
    expect(screen.queryByText(/Only the owner removes it/)).toBeNull();
    await pressControl('The owner', 'radio');
    await pressGuardedButton('Check');
    expect(screen.getByText(/Only the owner removes it/)).toBeOnTheScreen();
  });

  it('shows the text before the answer to a learner who cannot hear it', async () => {
    await startLesson([LISTENING_QUESTION]);
    await pressGuardedButton('I can’t hear this');
    expect(screen.getByText(/Only the owner removes it/)).toBeOnTheScreen();
  });

  it('replays the audio slowly', async () => {
    const app = await startLesson([LISTENING_QUESTION]);
    await pressGuardedButton('Slow');
    expect(app.services.audioPlayer.requests.at(-1)).toMatchObject({
      text: LISTENING_QUESTION.audioText,
      rate: 'slow',
    });
  });

  it('keeps the answer and shows an error when it cannot be stored', async () => {
    const app = await startLesson([GAP_QUESTION]);
    jest.spyOn(app.services.storage, 'multiSet').mockRejectedValue(new Error('Disk full'));
    await submitText('isolated');
    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('isolated')).toBeOnTheScreen();
  });
});

describe('writing', () => {
  it('shows the feedback', async () => {
    const app = await startLesson([FREE_TEXT_QUESTION]);
    app.server.setRoute('POST /ai/feedback', () => FEEDBACK);
    await submitWrittenAnswer();
    expect(screen.getByText('Name the tank.')).toBeOnTheScreen();
  });

  it('shows the model answer without waiting for feedback', async () => {
    await startLesson([FREE_TEXT_QUESTION], { isOnline: false });
    await submitWrittenAnswer();
    expect(screen.getByText(FREE_TEXT_QUESTION.modelAnswer)).toBeOnTheScreen();
  });

  it('marks the feedback as pending offline', async () => {
    await startLesson([FREE_TEXT_QUESTION], { isOnline: false });
    await submitWrittenAnswer();
    expect(screen.getByText('Feedback pending')).toBeOnTheScreen();
  });

  it('requests no feedback offline', async () => {
    const app = await startLesson([FREE_TEXT_QUESTION], { isOnline: false });
    await submitWrittenAnswer();
    expect(app.server.requestLog).not.toContain('POST /ai/feedback');
  });

  it('retries a failed feedback request on demand', async () => {
    const app = await startLesson([FREE_TEXT_QUESTION]);
    await submitWrittenAnswer();
    app.server.setRoute('POST /ai/feedback', () => FEEDBACK);
    await pressGuardedButton('Try again');
    expect(screen.getByText('Name the tank.')).toBeOnTheScreen();
  });

  it('records a null score when the learner finishes before the feedback arrives', async () => {
    const app = await startLesson([FREE_TEXT_QUESTION]);
    app.server.setRoute('POST /ai/feedback', () => new Promise(() => {}));
    await submitWrittenAnswer();
    await pressGuardedButton('Finish');
    await advanceTimers(SYNC_DELAY_MS);
    expect(listOperations(app, 'complete_session')).toMatchObject([
      { session: { turns: [{ score: null }] } },
    ]);
  });

  it('does not split a quotation between the heading and the details', async () => {
    const prompt = 'Rewrite this: “It is blocked. There is pressure.” Add an instruction.';
    await startLesson([{ ...FREE_TEXT_QUESTION, prompt }]);
    expect(screen.getByText(prompt)).toBeOnTheScreen();
  });

  it('rejects a copy of the prompt', async () => {
    await startLesson([FREE_TEXT_QUESTION]);
    await submitText(FREE_TEXT_QUESTION.prompt, 'Send for feedback');
    expect(screen.getByText(/only repeats the task/)).toBeOnTheScreen();
  });

  it('restores the draft after a restart', async () => {
    const app = await startLesson([FREE_TEXT_QUESTION]);
    await enterText('Your answer', 'There is oil');
    await app.restart(LESSON_URL);
    expect(screen.getByDisplayValue('There is oil')).toBeOnTheScreen();
  });
});

describe('interruption', () => {
  it('resumes from Today with the version that it started with', async () => {
    const app = await startLesson([CHOICE_QUESTION], { isOnline: false });
    const upserts = [createLessonItem([{ ...CHOICE_QUESTION, prompt: 'An edited prompt' }])];
    await saveCatalogueChanges(app.services.storage, {
      ...app.server.getCatalogueChanges(true),
      upserts,
    });
    await app.restart('/today');
    await pressGuardedButton(/^Continue.*Hazards/);
    expect(screen.getByText(CHOICE_QUESTION.prompt)).toBeOnTheScreen();
  });

  it('starts again after the answers are discarded', async () => {
    const app = await startLesson([CHOICE_QUESTION]);
    await pressGuardedButton('Close');
    await pressGuardedButton('Discard my answers');
    await app.restart(LESSON_URL);
    expect(screen.getByRole('button', { name: 'Start the exercises' })).toBeOnTheScreen();
  });
});

describe('finishing', () => {
  it('opens a scorecard that quotes the gap in its sentence', async () => {
    const app = await startLesson([GAP_QUESTION]);
    await submitText('insulated');
    await pressGuardedButton('Finish');
    expect(app.getPathname()).toMatch(/^\/scorecard\//);
    expect(screen.getByText(/I have insulated the motor/)).toBeOnTheScreen();
  });

  it('shows the written answer with its model answer on the scorecard', async () => {
    await startLesson([FREE_TEXT_QUESTION], { isOnline: false });
    await submitWrittenAnswer();
    await pressGuardedButton('Finish');
    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
    expect(screen.getByText(WRITTEN_ANSWER)).toBeOnTheScreen();
    expect(screen.getByText(FREE_TEXT_QUESTION.modelAnswer)).toBeOnTheScreen();
  });

  it('completes the task once after a double tap', async () => {
    const app = await startLesson([GAP_QUESTION]);
    await submitText('isolated');
    await advanceTimers(DOUBLE_TAP_DELAY_MS);
    const finishButton = screen.getByRole('button', { name: 'Finish' });
    fireEvent.press(finishButton);
    fireEvent.press(finishButton);
    await advanceTimers(SYNC_DELAY_MS);
    expect(listOperations(app, 'complete_task')).toMatchObject([
      { task: { type: 'lesson', refId: 'hazards' } },
    ]);
  });

  it('starts a new session from the scorecard', async () => {
    await startLesson([GAP_QUESTION]);
    await submitText('isolated');
    await pressGuardedButton('Finish');
    await pressGuardedButton('Try again');
    expect(screen.getByRole('button', { name: 'Start the exercises' })).toBeOnTheScreen();
  });
});
