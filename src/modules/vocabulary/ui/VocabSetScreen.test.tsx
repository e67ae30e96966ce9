import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { createCards, createVocabItem, createVocabSet } from '@dev/testing/vocabulary-fixtures';

const TODAY = '2027-01-12';
const TASK = { type: 'vocabulary', refId: 'blasting' };

const items = [
  createVocabItem('misfire', {
    safetyCritical: true,
    equivalents: { es: ['tiro quedado'], pt: ['fogo falhado'] },
    regionalVariants: [{ region: 'CA', term: 'missed hole' }],
  }),
  createVocabItem('stemming'),
];

function renderVocabSet(options = {}) {
  return renderApp({
    url: '/vocabulary/blasting',
    catalogueItems: [createVocabSet(items)],
    ...options,
  });
}

it.each([
  'Definition of misfire.',
  '“Check the misfire first.”',
  'tiro quedado',
  'fogo falhado',
  'Also called missed hole (Canada)',
  'Safety term',
])('shows %j for a term', async (text) => {
  await renderVocabSet();
  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('names a variant of two regions once', async () => {
  const regionalVariants = ['AU', 'CA'].map((region) => ({ region, term: 'windrow' }));
  const berm = createVocabItem('berm', { regionalVariants });
  await renderVocabSet({ catalogueItems: [createVocabSet([berm])] });

  expect(screen.getByText('Also called windrow (Australia, Canada)')).toBeOnTheScreen();
});

it('plays a term', async () => {
  const { services } = await renderVocabSet();
  await pressButton('Listen: misfire');
  expect(services.audioPlayer.requests).toMatchObject([{ text: 'misfire' }]);
});

it('translates a definition only on request', async () => {
  await renderVocabSet({ profile: { uiLanguage: 'es' } });
  expect(screen.queryByText('Definición de misfire.')).toBeNull();
  await pressButton('Traducir la definición de misfire');
  expect(screen.getByText('Definición de misfire.')).toBeOnTheScreen();
});

it('adds one term without completing the task', async () => {
  const { server } = await renderVocabSet();
  await pressButton('Add to review: misfire');
  expect(server.appliedOperations).toMatchObject([
    { type: 'add_cards', vocabItemIds: ['misfire'] },
  ]);
});

it('completes the task when the set is added', async () => {
  const { server } = await renderVocabSet();
  await pressButton('Add 2 terms to review');
  expect(Object.keys(server.records.cards)).toEqual(['misfire', 'stemming']);
  expect(server.records.dailyActivity[TODAY].completedTasks).toEqual([TASK]);
});

it('completes the task when the last term is added', async () => {
  const { server } = await renderVocabSet({ records: { cards: createCards(['stemming']) } });
  await pressButton('Add to review: misfire');
  expect(server.records.dailyActivity[TODAY].completedTasks).toEqual([TASK]);
});

it('counts one task for a double tap on the button that adds the set', async () => {
  const { server } = await renderVocabSet();
  fireEvent.press(screen.getByRole('button', { name: 'Add 2 terms to review' }));
  await pressButton('Add 2 terms to review');
  expect(server.records.dailyActivity[TODAY].taskCount).toBe(1);
});

it('keeps an existing card when the set is added', async () => {
  const cards = createCards(['misfire'], { state: 'review', intervalDays: 15 });
  const { server } = await renderVocabSet({ records: { cards } });
  await pressButton('Add 1 term to review');
  expect(server.records.cards.misfire).toEqual(cards.misfire);
});

it('lets a planned set that is already in review be completed', async () => {
  const plans = { [TODAY]: { date: TODAY, tasks: [TASK] } };
  const { server } = await renderVocabSet({
    records: { cards: createCards(['misfire', 'stemming']), plans },
  });
  await pressButton('I’ve been through them');
  expect(server.records.dailyActivity[TODAY].completedTasks).toEqual([TASK]);
});

it('leads to Review after the set is added', async () => {
  const app = await renderVocabSet();
  await pressButton('Add 2 terms to review');
  await pressButton('Go to Review');
  expect(app.getPathname()).toBe('/review');
});

it('shows an error when the cards cannot be saved', async () => {
  const { services } = await renderVocabSet();
  jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));
  await pressButton('Add 2 terms to review');
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t save/);
});

it('locks a set above level + 1 that a deep link opens', async () => {
  await renderVocabSet({ catalogueItems: [createVocabSet(items, { level: 'B2' })] });
  expect(screen.getByText('Opens when you reach B1')).toBeOnTheScreen();
  expect(screen.queryByText('Definition of misfire.')).toBeNull();
});

it('explains a link to a set that is not in the catalogue', async () => {
  await renderVocabSet({ url: '/vocabulary/removed' });
  expect(screen.getByText('This is no longer in the course')).toBeOnTheScreen();
});
