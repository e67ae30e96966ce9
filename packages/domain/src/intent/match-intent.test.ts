import { matchIntent } from './match-intent';

const node = {
  speaker: 'Dispatch',
  promptText: 'Truck 14, the ramp is closed for an hour. What will you do? Over.',
  situation: 'Your fuel is low.',
  task: 'Wait at the bench, or ask to refuel.',
  hint: 'Start with "I will".',
  modelPhrase: 'Dispatch, this is Truck 14. I will wait at the bench, over.',
  values: { call_sign: ['Truck 14'] },
  answerKey: { facts: [['wait', 'refuel']], keyTerms: [] },
  branches: [
    {
      intent: 'wait',
      examples: [
        'Truck 14, waiting here until the ramp opens, over.',
        'Dispatch, Truck 14. I do not need fuel, I will hold my position, over.',
      ],
    },
    {
      intent: 'refuel',
      examples: [
        'Dispatch, Truck 14. I need fuel, over.',
        'Truck 14, can I go to the fuel bay? Over.',
        'Truck 14, my diesel is low, I want to refuel, over.',
      ],
    },
  ],
};

function matchAnswer(transcript, rules = []) {
  return matchIntent({ transcript, node, rules, synonymGroups: [] });
}

it.each([
  ['truck fourteen i stay in the bench over', 'wait'],
  ['Truck 14 remains in position, over', 'wait'],
  ['Dispatch, Truck 14, I go for put diesel, over', 'refuel'],
  ['TRUCK 14 REFUELLING NOW OVER', 'refuel'],
])('matches the paraphrase "%s"', (transcript, expectedIntent) => {
  expect(matchAnswer(transcript)).toBe(expectedIntent);
});

it.each([
  '',
  'I like football',
  'Dispatch, this is Truck 14, over',
  'Dispatch, this is Truck 14. I need a sandwich, over',
])('rejects the off-topic answer "%s"', (transcript) => {
  expect(matchAnswer(transcript)).toBeNull();
});

it('rejects a copy of the prompt', () => {
  expect(matchAnswer(node.promptText)).toBeNull();
});

it('does not count a rejected option for its branch', () => {
  expect(matchAnswer('Truck 14, I do not want to wait, I need diesel, over')).toBe('refuel');
});

it('takes an answer that meets a life-critical requirement as on topic', () => {
  const rule = {
    id: 'hold',
    code: 'hold',
    detector: 'keyword_required',
    severity: 'life_critical',
    pattern: 'wait',
  };
  const transcript = 'I wait and eat my sandwich with coffee and listen to music';

  expect(matchAnswer(transcript)).toBeNull();
  expect(matchAnswer(transcript, [rule])).toBe('wait');
});

describe('a request for a repeat', () => {
  it.each([
    'Say again',
    'Dispatch, this is Truck 14. Say again, over.',
    'sorry i dont understand can you repeat please',
    'One more time, more slowly please',
    'Truck 14, you are breaking up, repeat your last message, over',
    'What?',
    'repeat plis',
    'Truck 14, no entiendo, over',
    'Não entendi, pode repetir?',
    'no understand',
    'Sorry, I no speak English',
    'What does it mean?',
    'Lo siento, yo no entiendo',
    'Más despacio, por favor',
    'Desculpe, eu não entendi',
    'Fale mais devagar',
  ])('is "%s"', (transcript) => {
    expect(matchAnswer(transcript)).toBe('request_repeat');
  });

  it.each([
    'Say again? I am entering the ramp.',
    'I say again, Truck 14 is waiting, over',
    'I will do it again',
    'Do it slowly',
    'Come slowly',
    'No entiendo, I go in',
  ])('is not "%s"', (transcript) => {
    expect(matchAnswer(transcript)).not.toBe('request_repeat');
  });
});
