import { ISOLATION_ANSWER, LOCKOUT_SCENARIO, START_ANSWER } from '@caplamp/domain/roleplay/testing';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { saveCatalogueChanges } from '@/lib/storage';
import { FakeAudioRecorder } from '@dev/services/fake-audio-recorder';
import { advanceTimers } from '@dev/testing/render-app';
import { mockAndroidBackButton, pressControl } from '@dev/testing/user-actions';
import { createCatalogueItems, renderRolePlay, sendAnswers } from '@dev/testing/render-role-play';

const FIRST_PROMPT = 'What is the state of conveyor 2?';
const NEXT_PROMPT = 'What is next?';
const OFF_TOPIC_ANSWER = 'I like football';

function listModelRequests(app) {
  return app.server.requestLog.filter((route) => route.includes('/ai/'));
}

describe('every turn', () => {
  it('plays the prompt and shows the situation and the task', async () => {
    const app = await renderRolePlay();

    expect(app.services.audioPlayer.requests).toMatchObject([{ text: FIRST_PROMPT }]);
    expect(screen.getByText('Situation of lockout.state')).toBeOnTheScreen();
    expect(screen.getByText('Task of lockout.state')).toBeOnTheScreen();
  });

  it('translates the prompt on request', async () => {
    await renderRolePlay({ profile: { uiLanguage: 'pt' } });
    await pressControl('Traduzir');

    expect(screen.getByText(`pt: ${FIRST_PROMPT}`)).toBeOnTheScreen();
  });

  it('shows the hint on request', async () => {
    await renderRolePlay();
    await pressControl('Hint');

    expect(screen.getByText('Hint of lockout.state')).toBeOnTheScreen();
  });

  it('plays the prompt again on "say again"', async () => {
    const app = await renderRolePlay();
    await sendAnswers('Say again, please');

    expect(app.services.audioPlayer.requests).toMatchObject([
      { text: FIRST_PROMPT },
      { text: FIRST_PROMPT },
    ]);
  });

  it('acceptance check 8: a text box replaces a denied microphone', async () => {
    await renderRolePlay({ services: { audioRecorder: new FakeAudioRecorder('denied') } });

    expect(screen.getByLabelText('Your answer')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Hold to talk' })).toBeNull();
  });
});

describe('a second request for a repeat', () => {
  async function requestRepeatTwice() {
    const app = await renderRolePlay();
    await sendAnswers('Say again', 'No entiendo');
    return app;
  }

  it('plays the prompt slowly', async () => {
    const { requests } = (await requestRepeatTwice()).services.audioPlayer;

    expect(requests.map(({ rate }) => rate)).toEqual(['normal', 'normal', 'slow']);
  });

  it('shows the translation', async () => {
    await requestRepeatTwice();

    expect(screen.getByText(`es: ${FIRST_PROMPT}`, { exact: false })).toBeOnTheScreen();
  });

  it('shows the hint', async () => {
    await requestRepeatTwice();

    expect(screen.getByText('Hint of lockout.state')).toBeOnTheScreen();
  });
});

describe('an answer on no branch', () => {
  it('gets the hint', async () => {
    await renderRolePlay();
    await sendAnswers(ISOLATION_ANSWER, OFF_TOPIC_ANSWER);

    expect(screen.getByText('Hint of lockout.plan')).toBeOnTheScreen();
  });

  it('gets the branch button the second time', async () => {
    await renderRolePlay();
    await sendAnswers(ISOLATION_ANSWER, OFF_TOPIC_ANSWER, OFF_TOPIC_ANSWER);
    await pressControl(new RegExp(START_ANSWER));

    expect(screen.getByText('Role-play complete')).toBeOnTheScreen();
  });
});

describe('requests', () => {
  const stallRequest = () => new Promise(() => undefined);

  it('sends the safety check and the intent match together', async () => {
    const app = await renderRolePlay();
    app.server.setRoute('POST /ai/safety-check', stallRequest);
    app.server.setRoute('POST /ai/match-intent', stallRequest);
    await sendAnswers(ISOLATION_ANSWER);

    expect(listModelRequests(app)).toEqual(['POST /ai/safety-check', 'POST /ai/match-intent']);
    expect(screen.getByText('Checking your answer')).toBeOnTheScreen();
  });

  it('falls back to the phone after a timeout', async () => {
    const app = await renderRolePlay();
    app.server.setRoute('POST /ai/match-intent', stallRequest);
    await sendAnswers(ISOLATION_ANSWER);
    await advanceTimers(16_000);

    expect(screen.getByText(NEXT_PROMPT)).toBeOnTheScreen();
  });

  it('does not wait for feedback', async () => {
    const app = await renderRolePlay();
    app.server.setRoute('POST /ai/feedback', stallRequest);
    await sendAnswers(ISOLATION_ANSWER, START_ANSWER);

    expect(screen.getByText('Everyone goes home safe.')).toBeOnTheScreen();
  });

  it('opens the scorecard while feedback is pending', async () => {
    const app = await renderRolePlay();
    app.server.setRoute('POST /ai/feedback', stallRequest);
    await sendAnswers(ISOLATION_ANSWER, START_ANSWER);
    await pressControl('See my scorecard');

    expect(app.getPathname()).toMatch(/^\/scorecard\/.+/);
  });

  it("scores the session with the model's feedback", async () => {
    const app = await renderRolePlay();
    app.server.setRoute('POST /ai/feedback', () => ({ score: 72, maintain: [], correct: [] }));
    await sendAnswers(ISOLATION_ANSWER, START_ANSWER);
    await pressControl('See my scorecard');
    await advanceTimers(5000);

    expect(Object.values(app.server.records.scorecards)).toMatchObject([{ score: 72 }]);
  });
});

describe('finishing', () => {
  it.each(['See my scorecard', 'Close'])('opens the scorecard offline on "%s"', async (name) => {
    const app = await renderRolePlay({ isOnline: false });
    await sendAnswers(ISOLATION_ANSWER, START_ANSWER);
    await pressControl(name);

    expect(app.getPathname()).toMatch(/^\/scorecard\/.+/);
  });

  it('records the result when the app closes at the ending', async () => {
    const app = await renderRolePlay();
    await sendAnswers(ISOLATION_ANSWER, START_ANSWER);
    await app.restart('/today');
    await advanceTimers(5000);

    expect(Object.values(app.server.records.scorecards)).toMatchObject([{ refId: 'lockout' }]);
  });

  it('syncs the session and the task on reconnect', async () => {
    const app = await renderRolePlay({ isOnline: false });
    await sendAnswers(ISOLATION_ANSWER, START_ANSWER);
    await pressControl('See my scorecard');
    await app.setOnline(true);
    await advanceTimers(5000);

    expect(app.server.appliedOperations).toMatchObject([
      { type: 'complete_session', scorecard: { uncheckedTurnCount: 1 } },
      { type: 'complete_task', task: { type: 'roleplay', refId: 'lockout' } },
    ]);
  });
});

describe('interruptions', () => {
  afterEach(() => jest.restoreAllMocks());

  it("asks before Android's back button leaves", async () => {
    const backButton = mockAndroidBackButton();
    await renderRolePlay();
    await backButton.press();

    expect(screen.getByText('Leave this role-play?')).toBeOnTheScreen();
  });

  it('keeps a block after leaving and returning', async () => {
    await renderRolePlay();
    await sendAnswers('It is not isolated yet');
    await pressControl('Close');
    await pressControl('Leave');
    act(() => router.push('/roleplay/lockout'));
    await advanceTimers();

    expect(screen.getByText('Retry 1 of 3')).toBeOnTheScreen();
  });

  it('resumes with the content that the session started with', async () => {
    const app = await renderRolePlay({ isOnline: false });
    await sendAnswers(ISOLATION_ANSWER);
    const nodes = LOCKOUT_SCENARIO.nodes.map((node) => ({ ...node, promptText: 'Edited' }));
    const upserts = createCatalogueItems([{ ...LOCKOUT_SCENARIO, nodes }]);
    await saveCatalogueChanges(app.services.storage, {
      upserts,
      deletions: [],
      isSnapshot: true,
      cursor: '2',
    });
    await app.restart('/roleplay/lockout');

    expect(screen.getByText(NEXT_PROMPT)).toBeOnTheScreen();
  });

  it('keeps the turn and the typed answer when the draft cannot be stored', async () => {
    const app = await renderRolePlay();
    jest.spyOn(app.services.storage, 'multiSet').mockRejectedValue(new Error('Disk full'));
    await sendAnswers(ISOLATION_ANSWER);

    expect(screen.queryByText(NEXT_PROMPT)).toBeNull();
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue(ISOLATION_ANSWER);
  });
});
