import { answerCurrentItem, startPlacement } from '@caplamp/domain/placement';
import { PLACEMENT_ITEMS } from '@caplamp/domain/placement/testing';
import { FakeClock } from '@dev/services/fake-clock';
import { TEST_ACCOUNT } from '@dev/testing/fake-api-server';
import { pressGuardedButton } from '@dev/testing/press-guarded-button';
import { advanceTimers, renderApp } from '@dev/testing/render-app';
import { enterText, pressButton, pressControl } from '@dev/testing/user-actions';
import { fireEvent, screen } from '@testing-library/react-native';

import { UserStorage } from '@/lib/storage';

const CATALOGUE_ITEMS = PLACEMENT_ITEMS.map((data) => ({ kind: 'placement_item', data }));
const SPOKEN_ANSWER = 'There is oil on the stairs near tank 4.';
const PLACED_PROFILE = {
  level: 'B1',
  placedAt: '2027-01-01T15:00:00.000Z',
  placementScores: { vocabulary: 60, grammar: 55, listening: 64, speaking: null },
};

function renderPlacement(options) {
  return renderApp({
    url: '/placement',
    catalogueItems: CATALOGUE_ITEMS,
    profile: { level: null },
    ...options,
  });
}

/** Resumes a stored test at its first item of `skill`. Every earlier answer is correct. */
async function resumePlacement(skill, { placementItems = PLACEMENT_ITEMS, ...options } = {}) {
  const app = await renderPlacement(options);
  const catalogue = { placementItems, languageRules: [] };
  const { storage: store, clock, generateId } = app.services;
  let state = startPlacement(catalogue, {
    id: generateId(),
    startedAt: clock.now,
    isListeningEnabled: true,
  });
  while (state.currentItem.skill !== skill)
    state = answerCurrentItem(catalogue, state, { text: 'right' });
  const storage = await UserStorage.open({ store, clock, userId: TEST_ACCOUNT.id });
  await storage.saveLocalValue('placement-state', state);
  await app.restart('/placement');
  return app;
}

async function answerKeyedItem(text) {
  const answerField = screen.queryByLabelText('Your answer');
  if (answerField) fireEvent.changeText(answerField, text);
  else fireEvent.press(screen.getByText(text));
  await pressControl('Next');
}

async function submitTypedAnswer(text) {
  await enterText('Your answer', text);
  await pressControl('Send');
}

it('acceptance check 2: correct B1 and B2 items and wrong C1 items give level B2', async () => {
  const isC1Item = () => screen.queryByText(/^C1 /) !== null;
  await renderPlacement({ isOnline: false });
  await pressControl('Start the test');

  for (let itemNumber = 1; itemNumber < 30; itemNumber += 1) {
    await answerKeyedItem(isC1Item() ? 'wrong' : 'right');
  }
  await submitTypedAnswer(isC1Item() ? 'wrong' : SPOKEN_ANSWER);

  expect(screen.getByRole('heading', { name: 'Level B2' })).toBeOnTheScreen();
}, 120_000);

describe('introduction', () => {
  it('plays the sound check', async () => {
    const app = await renderPlacement();
    await pressControl('Listen');
    expect(app.services.audioPlayer.requests.at(-1).text).toMatch(/^Radio check/);
  });

  it('does not offer the test when the catalogue has no placement items', async () => {
    await renderPlacement({ catalogueItems: [] });
    expect(screen.getByText('The test isn’t available')).toBeOnTheScreen();
  });

  it('downloads missing placement items on "Try again"', async () => {
    const app = await renderPlacement({ catalogueItems: [] });
    app.server.setRoute('GET /catalogue', () => ({
      ...app.server.getCatalogueChanges(true),
      upserts: CATALOGUE_ITEMS,
    }));
    await pressButton('Try again');
    expect(screen.getByRole('button', { name: 'Start the test' })).toBeOnTheScreen();
  });
});

describe('items', () => {
  it('advances once after a double tap on "I don’t know"', async () => {
    await renderPlacement();
    await pressControl('Start the test');
    await pressGuardedButton('I don’t know');
    await pressControl('I don’t know');
    expect(screen.getByText('2 / 30')).toBeOnTheScreen();
  });

  it('swaps an inaudible item without advancing', async () => {
    await resumePlacement('listening');
    const progressLabel = screen.getByRole('progressbar').props['aria-label'];
    await pressGuardedButton('I can’t hear this');
    expect(screen.queryByText(/listening item/)).toBeNull();
    expect(screen.getByLabelText(progressLabel)).toBeOnTheScreen();
  });

  it('does not assess speaking when the last item is typed', async () => {
    await resumePlacement('speaking', { isOnline: false });
    await submitTypedAnswer(SPOKEN_ANSWER);
    expect(screen.getByText('Not assessed')).toBeOnTheScreen();
  });

  it('hides the speaking tip offline', async () => {
    await resumePlacement('speaking', { isOnline: false });
    expect(screen.queryByText(/Use full sentences/)).toBeNull();
  });

  it('scores speaking when the last item is spoken', async () => {
    const app = await resumePlacement('speaking');
    app.server.setRoute('POST /transcribe', () => ({ transcript: SPOKEN_ANSWER }));
    app.server.setRoute('POST /ai/feedback', () => ({ score: 85, maintain: [], correct: [] }));
    const microphone = screen.getByRole('button', { name: 'Hold to talk' });
    fireEvent(microphone, 'pressIn');
    await advanceTimers(3000);
    fireEvent(microphone, 'pressOut');
    await advanceTimers(1000);
    await pressControl('Send');
    expect(screen.getByRole('progressbar', { name: 'Speaking' })).toHaveAccessibilityValue({
      now: 85,
    });
  });
});

describe('the spoken item in a Spanish interface', () => {
  const profile = { level: null, uiLanguage: 'es' };

  it('opens with its translated prompt', async () => {
    const translations = { es: { prompt: 'Pide ayuda.' }, pt: { prompt: 'Peça ajuda.' } };
    const placementItems = PLACEMENT_ITEMS.map((item) =>
      item.skill === 'speaking' ? { ...item, translations } : item,
    );
    await resumePlacement('speaking', { profile, placementItems });
    expect(screen.getByRole('heading', { name: 'Pide ayuda.' })).toBeOnTheScreen();
  });

  it('opens in English when it was stored without translations', async () => {
    await resumePlacement('speaking', { profile });
    expect(screen.getByRole('heading', { name: /Report a hazard/ })).toBeOnTheScreen();
  });
});

describe('an unfinished test', () => {
  async function restartDuringTest(now, url) {
    const app = await renderPlacement({
      clock: new FakeClock('2027-01-12T15:00:00.000Z'),
      profile: { level: 'A1' },
    });
    await pressControl('Start the test');
    await answerKeyedItem('right');
    app.clock.now = now;
    await app.restart(url);
  }

  it('resumes from Today within 24 hours', async () => {
    await restartDuringTest('2027-01-13T14:59:00.000Z', '/today');
    await pressControl(/^Continue.*Placement test/);
    expect(screen.getByText('2 / 30')).toBeOnTheScreen();
  });

  it('starts again after 24 hours', async () => {
    await restartDuringTest('2027-01-13T15:00:00.000Z', '/placement');
    expect(screen.getByText(/more than 24 hours old/)).toBeOnTheScreen();
  });
});

describe('a finished test', () => {
  it('navigates from the result to Today', async () => {
    const app = await renderPlacement({ url: '/progress', profile: PLACED_PROFILE });
    await pressControl(/Placement test/);
    await pressControl('Go to Today');
    expect(app.getPathname()).toBe('/today');
  });

  it('explains low scores at level A1', async () => {
    await renderPlacement({ profile: { ...PLACED_PROFILE, level: 'A1' } });
    expect(screen.getByText(/Low scores are normal/)).toBeOnTheScreen();
  });

  it.each(['/placement', '/progress'])('shows the retake date at %s for 30 days', async (url) => {
    await renderPlacement({
      url,
      profile: PLACED_PROFILE,
      clock: new FakeClock('2027-01-30T23:59:00.000Z'),
    });
    expect(screen.getByText('You can retake it from 31 Jan 2027')).toBeOnTheScreen();
  });

  it('can be retaken from Progress on the retake date', async () => {
    await renderPlacement({
      url: '/progress',
      profile: PLACED_PROFILE,
      clock: new FakeClock('2027-01-31T00:00:00.000Z'),
    });
    await pressControl(/You can retake it now/);
    expect(screen.getByRole('button', { name: 'Start the test' })).toBeOnTheScreen();
  });
});

it('redirects from the result to the test when no test is finished', async () => {
  const app = await renderPlacement({ url: '/placement/result' });
  expect(app.getPathname()).toBe('/placement');
});
