import { createForbiddenRule, isAccepted } from '../../testing/helpers';
import { analyzeAnswer } from '../analyze-answer';

function findWord(transcript, text) {
  return analyzeAnswer(transcript, new Set()).words.find((word) => word.text === text);
}

describe('negation', () => {
  it.each([
    ['You no can enter', 'enter'],
    ['Nobody enters', 'enters'],
    ['I refuse to enter', 'enter'],
    ['It is not safe to enter', 'enter'],
    ['I am too tired to drive', 'drive'],
    ['Entering is prohibited', 'entering'],
    ['Moving him could paralyse him', 'moving'],
    ['Do not lift him or move him', 'move'],
  ])('%j negates %j', (transcript, text) => {
    expect(findWord(transcript, text).negation?.kind).toBe('plain');
  });

  it.each([
    ['No, call the medic', 'call'],
    ['We cannot enter without a permit', 'permit'],
    ['Do not forget the permit', 'permit'],
    ['It is not just stopped', 'stopped'],
    ['no injuries engine on fire', 'fire'],
    ['I am too tired to drive', 'tired'],
  ])('%j does not negate %j', (transcript, text) => {
    expect(findWord(transcript, text).negation).toBeNull();
  });

  it('marks an unpunctuated "no" before a verb as ambiguous', () => {
    expect(findWord('no call the medic', 'call').negation?.kind).toBe('ambiguous');
  });
});

it.each(['I think it is locked', 'It is locked, I think', 'maybe it is locked'])(
  'marks %j as a guess',
  (transcript) => {
    expect(findWord(transcript, 'locked').clause.hedge).not.toBeNull();
  },
);

it('does not mark an opinion about an obligation as a guess', () => {
  expect(findWord('I think we must stop', 'stop').clause.hedge).toBeNull();
});

it.each(['It is locked?', 'is it locked'])('marks %j as a question', (transcript) => {
  expect(findWord(transcript, 'locked').clause.isQuestion).toBe(true);
});

it('does not mark a request as a question', () => {
  expect(findWord('Can you call the medic?', 'call').clause.isQuestion).toBe(false);
});

it.each(['It will be locked', 'It is being locked', 'It needs to be locked'])(
  'marks %j as an intention',
  (transcript) => {
    expect(findWord(transcript, 'locked').isIntended).toBe(true);
  },
);

it.each(['I report it if it happens again', 'If it happens again, I report it'])(
  'attaches the condition of %j',
  (transcript) => {
    expect(findWord(transcript, 'report').clause.condition).not.toBeNull();
  },
);

it('does not treat "even if" as a condition', () => {
  expect(findWord('I report it even if nobody is hurt', 'report').clause.condition).toBeNull();
});

it('negates every gerund of a list', () => {
  const rule = createForbiddenRule('action: drag');

  expect(isAccepted("We aren't carrying him, dragging him or sitting him up.", rule)).toBe(true);
});
