import { i18n } from '@/lib/i18n';

import { translateGapHint } from './translate-gap-hint';

const t = i18n.getFixedT('es', 'question');

it('translates an instruction', () => {
  expect(translateGapHint('a number', t)).toBe('un número');
});

it('keeps the English word that an instruction names', () => {
  expect(translateGapHint('the opposite of dry', t)).toBe('lo contrario de “dry”');
});

it('translates each clause separately', () => {
  expect(translateGapHint('go, past simple; one word', t)).toBe('go, pasado simple; una palabra');
});

it('leaves a choice of English words unchanged', () => {
  expect(translateGapHint('is / are', t)).toBe('is / are');
});
