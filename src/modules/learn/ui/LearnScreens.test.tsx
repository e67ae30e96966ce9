import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers, renderApp } from '@dev/testing/render-app';
import { createScorecard, indexScorecards } from '@dev/testing/scorecard-fixtures';
import { pressButton, pressControl } from '@dev/testing/user-actions';
import { createCards, createVocabItem, createVocabSet } from '@dev/testing/vocabulary-fixtures';

const REQUIRED_FIELDS = {
  lesson: { exercises: [] },
  scenario: { illustration: 'pump', startNodeId: 'end', nodes: [{ id: 'end', terminal: true }] },
};

/** Has only the fields that a list reads. The item's id is its `title`. */
function createItem(kind, title, overrides) {
  const translations = { es: { title }, pt: { title } };
  const fields = { ...REQUIRED_FIELDS[kind], id: title, title, translations, level: 'A1' };
  return { kind, data: { ...fields, ...overrides } };
}

const windrow = createVocabItem('windrow', {
  equivalents: { es: ['camellón'], pt: ['leira de proteção'] },
  regionalVariants: [{ region: 'US', term: 'safety berm' }],
});

const catalogueItems = [
  createVocabSet([createVocabItem('bench'), windrow], {
    id: 'haulage',
    title: 'Load and haul',
    settings: ['open_pit'],
  }),
  createVocabSet([createVocabItem('froth')], {
    id: 'flotation',
    title: 'Flotation',
    settings: ['plant'],
    level: 'B1',
  }),
  createItem('lesson', 'Must and must not', { skill: 'grammar', settings: ['plant'] }),
  createItem('scenario', 'Truck fire', { domain: 'radio', setting: 'open_pit' }),
  createItem('scenario', 'Gas alarm', { domain: 'radio', setting: 'underground', level: 'B1' }),
  createItem('scenario', 'Isolate the pump', { domain: 'loto', setting: 'plant' }),
];

function renderLearn(url, options = {}) {
  return renderApp({ url, catalogueItems, ...options });
}

function createResultRecords(refId, overrides) {
  const lastCompletedAt = '2027-01-11T15:00:00.000Z';
  const result = { refId, bestScore: 92, lastSafetyErrorCount: 0, lastCompletedAt, ...overrides };
  return { itemResults: { [refId]: result } };
}

describe('filters', () => {
  it('start from the work setting of the profile', async () => {
    await renderLearn('/learn/scenarios', { profile: { settings: ['open_pit'] } });
    expect(screen.getByText('Truck fire')).toBeOnTheScreen();
    expect(screen.queryByText('Gas alarm')).toBeNull();
  });

  it('keep a lockout scenario of another setting by default', async () => {
    await renderLearn('/learn/scenarios', { profile: { settings: ['open_pit'] } });
    expect(screen.getByText('Isolate the pump')).toBeOnTheScreen();
  });

  it('list a lockout scenario of another setting last', async () => {
    await renderLearn('/learn/scenarios', { profile: { settings: ['open_pit'] } });
    const texts = screen.getAllByText(/^(Truck fire|Lockout in other areas|Isolate the pump)$/);
    expect(texts.map((text) => text.props.children)).toEqual([
      'Truck fire',
      'Lockout in other areas',
      'Isolate the pump',
    ]);
  });

  it('are shared by the tabs', async () => {
    await renderLearn('/learn/processes');
    await pressButton('Work setting: Whole mine');
    await pressControl('Underground', 'radio');
    await pressControl('Scenarios', 'tab');
    expect(screen.getByText('Gas alarm')).toBeOnTheScreen();
    expect(screen.queryByText('Truck fire')).toBeNull();
  });

  it('can be cleared when nothing matches', async () => {
    await renderLearn('/learn/lessons');
    await pressButton('Level: For A1');
    await pressControl('C1 · Advanced', 'radio');
    await pressButton('Show everything');
    expect(screen.getByText('Must and must not')).toBeOnTheScreen();
  });
});

describe('items', () => {
  it.each([
    ['/learn/processes', /Flotation/],
    ['/learn/scenarios', /Gas alarm/],
  ])('on %s are locked above level + 1, with the level that opens them', async (url, name) => {
    await renderLearn(url);
    expect(screen.getByRole('button', { name, disabled: true })).toHaveTextContent(
      /Opens when you reach A2/,
    );
  });

  it('open at level + 1', async () => {
    const app = await renderLearn('/learn/processes', { profile: { level: 'A2' } });
    await pressButton(/Flotation/);
    expect(app.getPathname()).toBe('/vocabulary/flotation');
  });

  it('show how many terms of a set are in review', async () => {
    await renderLearn('/learn/processes', { records: { cards: createCards(['bench']) } });
    expect(screen.getByText('1 of 2 in review')).toBeOnTheScreen();
  });

  it('count as done in their section', async () => {
    await renderLearn('/learn/scenarios', { records: createResultRecords('Truck fire') });
    expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
  });

  it('show the corrections of the last run in place of the best score', async () => {
    const correct = [{ kind: 'corrected_on_retry' }];
    const scorecards = indexScorecards([createScorecard({ refId: 'Truck fire', correct })]);
    await renderLearn('/learn/scenarios', {
      records: { ...createResultRecords('Truck fire'), scorecards },
    });

    expect(screen.getByText('1 correction')).toBeOnTheScreen();
  });

  it.each([
    ['Best 92', '/learn/scenarios', 'Truck fire', {}],
    ['Practise again', '/learn/scenarios', 'Truck fire', { lastSafetyErrorCount: 1 }],
    ['Feedback pending', '/learn/lessons', 'Must and must not', { bestScore: null }],
  ])('show the result %j', async (expected, url, refId, result) => {
    await renderLearn(url, { records: createResultRecords(refId, result) });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('search', () => {
  async function searchCourse(query, options) {
    await renderLearn('/learn/lessons', options);
    await pressButton('Search');
    fireEvent.changeText(screen.getByLabelText('Title or word'), query);
    await advanceTimers();
  }

  it.each([' WIND ROW ', 'camellon', 'protecao', 'berm'])('finds a term by %j', async (query) => {
    await searchCourse(query);
    expect(screen.getByText('windrow')).toBeOnTheScreen();
  });

  it('finds a scenario by the Spanish name of its kind', async () => {
    await searchCourse('bloqueo');
    expect(screen.getByText('Isolate the pump')).toBeOnTheScreen();
  });

  it('finds a scenario by a word of its model phrases', async () => {
    const nodes = [
      { id: 'ask', modelPhrase: 'Release the hydraulic pressure.', branches: [] },
      { id: 'end', terminal: true },
    ];
    const scenario = createItem('scenario', 'Jumbo', { domain: 'loto', setting: 'plant', nodes });
    await searchCourse('hydraulic', { catalogueItems: [scenario] });

    expect(screen.getByText('Jumbo')).toBeOnTheScreen();
  });

  it('ignores the filters', async () => {
    await searchCourse('truck', { profile: { settings: ['plant'] } });
    expect(screen.getByText('Truck fire')).toBeOnTheScreen();
  });

  it('opens a set with the found term first', async () => {
    await searchCourse('camellon');
    await pressButton(/windrow/);
    expect(screen.getAllByText(/^Definition of/)[0]).toHaveTextContent('Definition of windrow.');
  });

  it('does not open a term of a locked set', async () => {
    await searchCourse('froth');
    expect(screen.getByRole('button', { name: /froth/ })).toBeDisabled();
  });

  it('says when nothing is found', async () => {
    await searchCourse('zebra');
    expect(screen.getByText('Nothing found for “zebra”')).toBeOnTheScreen();
  });
});
