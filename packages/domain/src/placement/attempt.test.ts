import { answerCurrentItem, startPlacement, swapInaudibleItem } from './attempt';
import { PLACEMENT_ITEMS } from './testing';

const CATALOGUE = { placementItems: PLACEMENT_ITEMS, languageRules: [] };

function startTest(overrides) {
  const input = { id: 'attempt', startedAt: '2027-01-12T15:00:00.000Z', isListeningEnabled: true };
  return startPlacement(CATALOGUE, { ...input, ...overrides });
}

function answerItems({ initialState = startTest(), isKnown = () => true, stopSkill } = {}) {
  let state = initialState;
  while (state.currentItem && state.currentItem.skill !== stopSkill) {
    const item = state.currentItem;
    const text = isKnown(item) ? (item.answerKey ?? item.modelAnswer) : '';
    state = answerCurrentItem(CATALOGUE, state, { text });
  }
  return state;
}

const listField = ({ responses }, field) => responses.map((response) => response[field]);

describe('item selection', () => {
  it('starts at B1 and rises to C1 with correct answers', () => {
    expect(listField(answerItems(), 'level').slice(0, 4)).toEqual(['B1', 'B2', 'C1', 'C1']);
  });

  it('falls to A1 with wrong answers', () => {
    const state = answerItems({ isKnown: () => false });
    expect(listField(state, 'level').slice(0, 4)).toEqual(['B1', 'A2', 'A1', 'A1']);
  });

  it('asks 30 different items', () => {
    const itemIds = listField(answerItems(), 'itemId');
    expect([itemIds.length, new Set(itemIds).size]).toEqual([30, 30]);
  });

  it('asks the spoken item last', () => {
    expect(listField(answerItems(), 'skill').indexOf('speaking')).toBe(29);
  });

  it.each(['vocabulary', 'grammar', 'listening'])('asks at least nine %s items', (skill) => {
    const skills = listField(answerItems({ isKnown: ({ level }) => level < 'B2' }), 'skill');
    expect(skills.filter((askedSkill) => askedSkill === skill).length).toBeGreaterThanOrEqual(9);
  });

  it('balances the skills within a band, so that one weak skill does not decide it', () => {
    const isKnown = ({ level, skill }) => level < 'B2' || (level === 'B2' && skill !== 'grammar');
    const responses = answerItems({ isKnown }).responses.filter(({ level }) => level === 'B2');
    const grammarCount = responses.filter(({ skill }) => skill === 'grammar').length;
    expect(grammarCount).toBeLessThanOrEqual(Math.ceil(responses.length / 3));
  });

  it('alternates typed and choice items within a band, typed first', () => {
    const { responses } = answerItems({ isKnown: ({ level }) => level < 'B2' });
    const typedFlags = responses
      .filter(({ level }) => level === 'B2')
      .map(({ itemId }) => PLACEMENT_ITEMS.find(({ id }) => id === itemId).type === 'gap');
    expect(typedFlags.slice(0, 4)).toEqual([true, false, true, false]);
  });

  it('takes an item of the nearest band when a band is exhausted', () => {
    const state = answerItems({ initialState: startTest({ isListeningEnabled: false }) });
    expect(listField(state, 'level').slice(27)).toEqual(['C1', 'B2', 'C1']);
  });

  it('asks other items in another attempt', () => {
    const otherState = answerItems({ initialState: startTest({ id: 'other' }) });
    expect(listField(otherState, 'itemId')).not.toEqual(listField(answerItems(), 'itemId'));
  });
});

describe('an inaudible item', () => {
  const swapNextListeningItem = (initialState) =>
    swapInaudibleItem(CATALOGUE, answerItems({ initialState, stopSkill: 'listening' }));

  it('is replaced at the same level, without a response', () => {
    const state = answerItems({ stopSkill: 'listening' });
    expect(swapInaudibleItem(CATALOGUE, state)).toMatchObject({
      responses: state.responses,
      currentItem: { level: state.currentItem.level, audioText: null },
    });
  });

  it('leaves later listening items in the test the first time', () => {
    const initialState = swapNextListeningItem(startTest());
    expect(listField(answerItems({ initialState }), 'skill')).toContain('listening');
  });

  it('ends the listening items the second time', () => {
    const initialState = swapNextListeningItem(swapNextListeningItem(startTest()));
    expect(listField(answerItems({ initialState }), 'skill')).not.toContain('listening');
  });
});

describe('the spoken item', () => {
  const state = answerItems({ stopSkill: 'speaking' });
  const { prompt, modelAnswer } = state.currentItem;
  const getSpeechScore = (answer) => answerCurrentItem(CATALOGUE, state, answer).speechScore;

  it('takes the score of the language model', () => {
    expect(getSpeechScore({ text: modelAnswer, isSpoken: true, modelScore: 72 })).toBe(72);
  });

  it('is scored by its answer key without the language model', () => {
    expect(getSpeechScore({ text: modelAnswer, isSpoken: true })).toBe(100);
  });

  it('earns nothing for reading the prompt aloud', () => {
    expect(getSpeechScore({ text: prompt, isSpoken: true, modelScore: 95 })).toBe(0);
  });

  it('has no speech score when it is typed', () => {
    expect(getSpeechScore({ text: modelAnswer, isSpoken: false })).toBeNull();
  });
});
