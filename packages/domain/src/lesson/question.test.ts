import {
  fillGapSentence,
  isAnswerCorrect,
  isPromptCopy,
  parseGapPrompt,
  shuffleOptions,
} from './question';
import { CHOICE_QUESTION, createQuestion, FREE_TEXT_QUESTION, GAP_QUESTION } from './testing';

describe('isAnswerCorrect', () => {
  it.each(['isolated', ' ISOLATED. ', 'locked  out'])('accepts "%s" in a gap', (answer) => {
    expect(isAnswerCorrect(GAP_QUESTION, answer)).toBe(true);
  });

  it.each(['not isolated', 'insulated', ''])('refuses "%s" in a gap', (answer) => {
    expect(isAnswerCorrect(GAP_QUESTION, answer)).toBe(false);
  });

  it.each(['Don’t enter', 'dont enter', 'DO NOT ENTER.'])(
    'accepts the contraction as "%s"',
    (answer) => {
      expect(isAnswerCorrect(createQuestion({ answerKey: "don't enter" }), answer)).toBe(true);
    },
  );

  it('distinguishes options that differ only in punctuation', () => {
    const question = createQuestion({ type: 'choice', answerKey: 'No, stop.' });
    expect(isAnswerCorrect(question, 'No stop.')).toBe(false);
  });
});

describe('parseGapPrompt', () => {
  it('separates a trailing hint', () => {
    expect(parseGapPrompt('I ___ Marta. (be)')).toEqual({
      prefix: 'I ',
      suffix: ' Marta.',
      hint: 'be',
    });
  });

  it('keeps parentheses inside the sentence', () => {
    expect(parseGapPrompt('Brakes (A) are ___.').hint).toBeNull();
  });
});

describe('fillGapSentence', () => {
  it.each([
    [GAP_QUESTION.prompt, 'isolated', 'I have isolated the motor.'],
    ['How many are missing? ___ (a number)', '2', 'How many are missing? 2'],
    ['Smoke! ___ the area.', 'Leave', 'Leave the area.'],
    ['Oxygen of 19.5% is the ___.', 'minimum.', 'Oxygen of 19.5% is the minimum.'],
    ['“Stop.” He told me ___ stop.', 'to', 'He told me to stop.'],
  ])('returns one sentence of "%s"', (prompt, answer, expected) => {
    expect(fillGapSentence(prompt, answer)).toBe(expected);
  });
});

describe('shuffleOptions', () => {
  it('keeps the order for one seed', () => {
    expect(shuffleOptions(CHOICE_QUESTION, 'a')).toEqual(shuffleOptions(CHOICE_QUESTION, 'a'));
  });

  it('puts the key at every index across seeds', () => {
    const keyIndexes = Array.from({ length: 30 }, (_, seed) =>
      shuffleOptions(CHOICE_QUESTION, String(seed)).indexOf('The owner'),
    );
    expect(new Set(keyIndexes)).toEqual(new Set([0, 1, 2]));
  });
});

describe('isPromptCopy', () => {
  const { prompt, modelAnswer } = FREE_TEXT_QUESTION;

  it.each([prompt, `${prompt} Over.`, 'hazard oil place the stairs near tank four'])(
    'detects "%s"',
    (answer) => {
      expect(isPromptCopy(prompt, answer)).toBe(true);
    },
  );

  it('accepts sentences that reuse the words of the prompt', () => {
    expect(isPromptCopy(prompt, modelAnswer)).toBe(false);
  });
});
