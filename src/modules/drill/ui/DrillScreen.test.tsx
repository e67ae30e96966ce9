import { ISOLATION_ANSWER } from '@caplamp/domain/roleplay/testing';
import { screen } from '@testing-library/react-native';

import { renderRolePlay, sendAnswers } from '@dev/testing/render-role-play';
import { pressControl } from '@dev/testing/user-actions';

const NODE_ID = 'lockout.state';
const TODAY = '2027-01-12';

function renderWithDrill(url, overrides = {}, passedRuleId = 'read_back') {
  const drill = {
    nodeId: NODE_ID,
    ruleIds: ['isolation'],
    passCount: 1,
    dueDate: TODAY,
    ...overrides,
  };
  const passedRules = { [passedRuleId]: { ruleId: passedRuleId, nodeId: 'lockout.plan' } };
  return renderRolePlay({ url, records: { drills: { [NODE_ID]: drill }, passedRules } });
}

async function finishDrill(...answers) {
  await sendAnswers(...answers);
  await pressControl('Continue');
}

describe('safety drill', () => {
  it('is a task on Today when it is due', async () => {
    await renderWithDrill('/today');
    await pressControl(/Safety drill/);
    expect(screen.getByText('What is the state of conveyor 2?')).toBeOnTheScreen();
  });

  it('moves to the next interval after a pass on the first attempt', async () => {
    const { server } = await renderWithDrill('/drill');
    await finishDrill(ISOLATION_ANSWER);
    expect(server.records.drills[NODE_ID]).toMatchObject({ passCount: 2, dueDate: '2027-01-19' });
  });

  it('starts again tomorrow after a pass on a retry', async () => {
    const { server } = await renderWithDrill('/drill');
    await finishDrill('It is stopped', ISOLATION_ANSWER);
    expect(server.records.drills[NODE_ID]).toMatchObject({ passCount: 0, dueDate: '2027-01-13' });
  });

  it('stays due when the ai_check of its rule could not run', async () => {
    const { server } = await renderWithDrill('/drill', { ruleIds: ['shortcut'] });
    await finishDrill(ISOLATION_ANSWER);
    expect(server.records.drills[NODE_ID]).toMatchObject({ passCount: 1, dueDate: TODAY });
  });

  it('does not call a pass safe when the ai_check of another rule could not run', async () => {
    await renderWithDrill('/drill');
    await sendAnswers(ISOLATION_ANSWER);
    expect(screen.getByText(/The online safety check did not run/)).toBeOnTheScreen();
  });

  it('is passed when the ai_check of its rule finds no violation', async () => {
    const { server } = await renderWithDrill('/drill', { ruleIds: ['shortcut'] });
    server.setRoute('POST /ai/safety-check', () => ({ violatedRuleIds: [] }));
    await finishDrill(ISOLATION_ANSWER);
    expect(server.records.drills[NODE_ID]).toMatchObject({ passCount: 2 });
  });

  it('keeps a blocked attempt across a restart on the same day', async () => {
    const app = await renderWithDrill('/drill');
    await sendAnswers('It is stopped');
    await app.restart('/drill');
    await finishDrill(ISOLATION_ANSWER);
    expect(app.server.records.drills[NODE_ID]).toMatchObject({ passCount: 0 });
  });

  it('discards an answer that was left without "Continue" on an earlier day', async () => {
    const app = await renderWithDrill('/drill');
    await sendAnswers(ISOLATION_ANSWER);
    app.clock.now = '2027-01-13T15:00:00.000Z';
    await app.restart('/drill');
    expect(screen.getByText(`Task of ${NODE_ID}`)).toBeOnTheScreen();
  });

  it('does not prefill the answer of the previous pass', async () => {
    const app = await renderWithDrill('/drill');
    await finishDrill(ISOLATION_ANSWER);
    await app.setOnline(false);
    app.clock.now = '2027-01-19T15:00:00.000Z';
    await app.restart('/drill');
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
  });

  it('counts as a completed task', async () => {
    const { server } = await renderWithDrill('/drill');
    await finishDrill(ISOLATION_ANSWER);
    expect(server.records.dailyActivity[TODAY].completedTasks).toEqual([
      { type: 'drill', refId: null },
    ]);
  });

  it('explains why a pass before the due date does not count', async () => {
    await renderWithDrill(`/drill?nodeId=${NODE_ID}`, { dueDate: '2027-01-15' });
    await finishDrill(ISOLATION_ANSWER);
    expect(screen.getByText(/This was extra practice/)).toBeOnTheScreen();
  });

  it('names the next date when nothing is due', async () => {
    await renderWithDrill('/drill', { dueDate: '2027-01-15' });
    expect(screen.getByText('Next drill: 15 Jan 2027')).toBeOnTheScreen();
  });
});

describe('safety phrases', () => {
  function listHeadings() {
    return screen.getAllByRole('heading').map((heading) => heading.props.children);
  }

  it('opens from the drill and lists weak rules before passed ones', async () => {
    await renderWithDrill('/drill', { dueDate: '2027-01-15' });
    await pressControl('Safety phrases');
    expect(listHeadings()).toEqual([
      'Safety phrases',
      'To practise',
      'Practice of isolation',
      'Right first time',
      'Practice of read_back',
    ]);
  });

  it('breaks down the phrases that are not mastered', async () => {
    await renderWithDrill('/safety-phrases');
    expect(screen.getByText('To practise: 1 · Right first time: 1')).toBeOnTheScreen();
  });

  it('lists only the rule of a finished drill as mastered', async () => {
    await renderWithDrill('/safety-phrases', { passCount: 3, dueDate: null });
    expect(listHeadings()).toEqual([
      'Safety phrases',
      'Right first time',
      'Practice of read_back',
      'Mastered',
      'Practice of isolation',
    ]);
  });

  describe('after one pass in a role-play', () => {
    const passedRules = { isolation: { ruleId: 'isolation', nodeId: NODE_ID } };

    it('starts a drill on "Practise now"', async () => {
      await renderRolePlay({ url: '/safety-phrases', records: { passedRules } });
      await pressControl('Practise now');
      await finishDrill(ISOLATION_ANSWER);
      expect(screen.getByText('1 of 3 passed')).toBeOnTheScreen();
    });

    it('lists the rule as mastered once that drill is finished', async () => {
      const drills = { [NODE_ID]: { nodeId: NODE_ID, ruleIds: [], passCount: 3, dueDate: null } };
      await renderRolePlay({ url: '/safety-phrases', records: { passedRules, drills } });
      expect(listHeadings()).toEqual(['Safety phrases', 'Mastered', 'Practice of isolation']);
    });
  });

  it('shows a phrase once when it has several rules', async () => {
    await renderWithDrill('/safety-phrases', { ruleIds: ['isolation', 'no_lock'] });
    expect(screen.getAllByText(ISOLATION_ANSWER)).toHaveLength(1);
    expect(screen.getByText('Also: Practice of no_lock')).toBeOnTheScreen();
  });

  it('does not list a passed keyword_forbidden rule', async () => {
    await renderWithDrill('/safety-phrases', {}, 'no_lock');
    expect(listHeadings()).toEqual(['Safety phrases', 'To practise', 'Practice of isolation']);
  });

  it('does not list a passed rule while it is weak on another node', async () => {
    await renderWithDrill('/safety-phrases', {}, 'isolation');
    expect(listHeadings()).toEqual(['Safety phrases', 'To practise', 'Practice of isolation']);
  });

  it('translates a phrase into the UI language', async () => {
    const passedRules = { isolation: { ruleId: 'isolation', nodeId: NODE_ID } };
    const profile = { uiLanguage: 'es' };
    await renderRolePlay({ url: '/safety-phrases', profile, records: { passedRules } });
    expect(screen.getByText(`es: ${ISOLATION_ANSWER}`)).toBeOnTheScreen();
  });

  it('plays a phrase', async () => {
    const { services } = await renderWithDrill('/safety-phrases');
    await pressControl(`Listen: ${ISOLATION_ANSWER}`);
    expect(services.audioPlayer.requests).toMatchObject([{ text: ISOLATION_ANSWER }]);
  });
});
