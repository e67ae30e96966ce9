import { findFactExample, findQuoteExample, findTermExample } from './find-examples';

const MODEL_PHRASE = 'Truck 14, I am on the south ramp, over.';
const node = {
  modelPhrase: MODEL_PHRASE,
  safetyRuleIds: ['location'],
  branches: [],
  answerKey: { facts: [['south ramp'], ['loaded']], keyTerms: [] },
};

function getMatch({ text, span }) {
  return text.slice(span.start, span.end);
}

describe('findQuoteExample', () => {
  const findExample = (quote) => findQuoteExample([node], { ruleId: 'location', quote });

  it('locates a fragment in the model phrase', () => {
    expect(getMatch(findExample('south ramp over'))).toBe('south ramp, over');
  });

  it('gives the model phrase for a fact that it words differently', () => {
    expect(findExample('loaded')).toEqual({ text: MODEL_PHRASE, span: null });
  });

  it('gives no example for a whole clause', () => {
    expect(findExample('I am on the south ramp')).toBeUndefined();
  });
});

describe('findFactExample', () => {
  it('locates the fact in the model phrase', () => {
    expect(getMatch(findFactExample([node], ['south ramp']))).toBe('south ramp');
  });

  it('gives no example when two nodes expect the fact', () => {
    expect(findFactExample([node, node], ['south ramp'])).toBeUndefined();
  });
});

it('prefers an example that has the term', () => {
  expect(findTermExample(['Stay off the berm.', MODEL_PHRASE], 'ramp').text).toBe(MODEL_PHRASE);
});
