import { describe, expect, it } from 'vitest';

import { copyFixtureContent, FIXTURE_DIRECTORY } from '../../../test/catalogue-fixtures';
import { createAnswerChecker } from './answer-checker';
import { loadContent } from './load-content';

const checkAnswer = createAnswerChecker(loadContent(FIXTURE_DIRECTORY));
const nodeId = 'pump-lockout.confirm';

function checkDraftAnswer(safetyRuleIds, transcript) {
  const content = copyFixtureContent();
  const draft = { status: 'draft', nodes: [{ id: 'draft.turn', safetyRuleIds }] };
  content.writeFile('scenarios/draft.yaml', JSON.stringify(draft));
  return createAnswerChecker(loadContent(content.directory))({ nodeId: 'draft.turn', transcript });
}

describe('createAnswerChecker', () => {
  it('returns the intent of a safe answer', () => {
    expect(checkAnswer({ nodeId, transcript: 'It is isolated. Please send help.' })).toEqual({
      violatedRuleCodes: [],
      intent: 'ask_for_help',
    });
  });

  it('runs no rule on a request for a repeat', () => {
    expect(checkAnswer({ nodeId, transcript: 'Say again' })).toEqual({
      violatedRuleCodes: [],
      intent: 'request_repeat',
    });
  });

  it("lists a draft node's violations, the most severe first", () => {
    expect(checkDraftAnswer(['radio-over', 'isolation-confirmed'], 'It is off.')).toEqual({
      violatedRuleCodes: ['isolation_confirmed', 'radio_over'],
      intent: null,
    });
  });

  it('gives no verdict for a node whose rule is missing', () => {
    expect(checkDraftAnswer(['typo'], 'It is off.')).toEqual({
      error: expect.stringContaining('Safety rule "typo" is missing'),
    });
  });

  it.each([
    ['an unknown node', { nodeId: 'typo', transcript: 'Yes' }, 'Unknown nodeId "typo"'],
    ['a missing transcript', { nodeId }, 'transcript: '],
    ['an oversized transcript', { nodeId, transcript: 'a'.repeat(2001) }, 'at most 2000'],
  ])('reports %s', (_name, input, expectedError) => {
    expect(checkAnswer(input)).toEqual({ error: expect.stringContaining(expectedError) });
  });
});
