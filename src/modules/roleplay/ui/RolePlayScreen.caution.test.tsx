import { ISOLATION_ANSWER, LOCKOUT_SCENARIO, SAFETY_RULES } from '@caplamp/domain/roleplay/testing';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createCatalogueItems, renderRolePlay, sendAnswers } from '@dev/testing/render-role-play';

jest.mock('../../../../packages/domain/src/safety/wording/weights.generated', () => ({
  WORDING_WEIGHTS: [[1, 'quick']],
}));

const UNDECIDED_ANSWER = 'It is isolated and locked. We are quick.';
const WORDING_RULE = {
  ...SAFETY_RULES[0],
  id: 'wording',
  code: 'wording',
  detector: 'keyword_forbidden',
  pattern: 'wording: unsafe',
};

function renderWithWordingRule(options = {}) {
  const [firstNode, ...otherNodes] = LOCKOUT_SCENARIO.nodes;
  const nodes = [{ ...firstNode, safetyRuleIds: ['isolation', 'wording'] }, ...otherNodes];
  const catalogueItems = [
    ...createCatalogueItems([{ ...LOCKOUT_SCENARIO, nodes }]),
    { kind: 'safety_rule', data: WORDING_RULE },
  ];
  return renderRolePlay({ catalogueItems, ...options });
}

describe('an accepted answer with undecided wording', () => {
  it('gets a caution that quotes the words, with the model phrase', async () => {
    await renderWithWordingRule();
    await sendAnswers(UNDECIDED_ANSWER);

    expect(screen.getByText(/could not confirm that “We are quick” is safe/)).toBeOnTheScreen();
    expect(screen.getByText(ISOLATION_ANSWER)).toBeOnTheScreen();
  });

  it('loads the next node', async () => {
    await renderWithWordingRule();
    await sendAnswers(UNDECIDED_ANSWER);

    expect(screen.getByText('What is next?')).toBeOnTheScreen();
  });

  it('has its caution announced', async () => {
    await renderWithWordingRule();
    await sendAnswers(UNDECIDED_ANSWER);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('Check your words'),
    );
  });

  it('is not praised as a correction', async () => {
    await renderWithWordingRule();
    await sendAnswers('It is not isolated yet', UNDECIDED_ANSWER);

    expect(screen.queryByText('Corrected. Well done.')).toBeNull();
  });

  it('is not called safe in a drill', async () => {
    const drill = { nodeId: 'lockout.state', ruleIds: [], passCount: 0, dueDate: '2027-01-12' };
    await renderWithWordingRule({ url: '/drill', records: { drills: { [drill.nodeId]: drill } } });
    await sendAnswers(UNDECIDED_ANSWER);

    expect(screen.getByText('Check your words')).toBeOnTheScreen();
    expect(screen.queryByText('Safe on the first attempt.')).toBeNull();
  });
});
