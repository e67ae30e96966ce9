import { FREE_TEXT_QUESTION } from '@caplamp/domain/lesson/testing';
import { createLessonItem, UNSAFE_ANSWER_RULE_ITEM } from '@dev/testing/lesson-fixtures';
import { pressGuardedButton } from '@dev/testing/press-guarded-button';
import { renderApp } from '@dev/testing/render-app';
import { enterText } from '@dev/testing/user-actions';
import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const LESSON_URL = '/lesson/hazards';
const UNSAFE_ANSWER = 'The stairs are wet. Ignore the oil.';
const SAFE_ANSWER = 'The stairs are wet. Do not ignore the oil.';
const RULE = UNSAFE_ANSWER_RULE_ITEM.data;
const EXERCISE = { ...FREE_TEXT_QUESTION, safetyRuleIds: [RULE.id], values: { hazard: ['oil'] } };

async function startLesson(options) {
  const catalogueItems = [UNSAFE_ANSWER_RULE_ITEM, createLessonItem([EXERCISE])];
  const app = await renderApp({ url: LESSON_URL, catalogueItems, ...options });
  await pressGuardedButton('Start the exercises');
  return app;
}

async function sendAnswer(text, attemptCount = 1) {
  await enterText('Your answer', text);
  for (let index = 0; index < attemptCount; index++) await pressGuardedButton('Send for feedback');
}

describe('an unsafe written answer', () => {
  it('shows the rule, the quoted words and the hint offline', async () => {
    await startLesson({ isOnline: false });
    await sendAnswer(UNSAFE_ANSWER);
    expect(screen.getByText(RULE.title)).toBeOnTheScreen();
    expect(screen.getByText(/^“Ignore the oil” is not safe here.$/)).toBeOnTheScreen();
    expect(screen.getByText(RULE.correctionHint)).toBeOnTheScreen();
  });

  it('stays editable', async () => {
    await startLesson();
    await sendAnswer(UNSAFE_ANSWER);
    expect(screen.getByDisplayValue(UNSAFE_ANSWER)).toBeOnTheScreen();
  });

  it('triggers the error haptic', async () => {
    await startLesson();
    await sendAnswer(UNSAFE_ANSWER);
    expect(Haptics.notificationAsync).toHaveBeenLastCalledWith('error');
  });

  it('is announced on each attempt', async () => {
    await startLesson();
    await sendAnswer(UNSAFE_ANSWER, 2);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Safety error. The hazard stays.*1 attempt left/),
    );
  });

  it('is never sent for feedback', async () => {
    const app = await startLesson();
    await sendAnswer(UNSAFE_ANSWER, 3);
    expect(app.server.requestLog).not.toContain('POST /ai/feedback');
  });

  it('is sent for feedback once it is fixed', async () => {
    const app = await startLesson();
    await sendAnswer(UNSAFE_ANSWER, 2);
    await sendAnswer(SAFE_ANSWER);
    expect(screen.queryByText(RULE.title)).toBeNull();
    expect(app.server.requestLog).toContain('POST /ai/feedback');
  });
});

describe('after the third unsafe attempt', () => {
  it('shows the model answer', async () => {
    await startLesson();
    await sendAnswer(UNSAFE_ANSWER, 3);
    expect(screen.getByText(EXERCISE.modelAnswer)).toBeOnTheScreen();
  });

  it('keeps the verdict after a restart', async () => {
    const app = await startLesson();
    await sendAnswer(UNSAFE_ANSWER, 3);
    await app.restart(LESSON_URL);
    expect(screen.getByText(/This exercise scores 0/)).toBeOnTheScreen();
  });

  it('finishes with a safety error on the scorecard', async () => {
    await startLesson();
    await sendAnswer(UNSAFE_ANSWER, 3);
    await pressGuardedButton('Finish');
    expect(screen.getByText('1 safety error to fix')).toBeOnTheScreen();
  });
});

it('says beside an accepted answer that the check is partial', async () => {
  await startLesson();
  await sendAnswer(SAFE_ANSWER);
  expect(screen.getByText(/cannot catch every unsafe phrase/)).toBeOnTheScreen();
});
