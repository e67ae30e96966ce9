import { createForbiddenRule, isAccepted } from '../../testing/helpers';

const drilling = createForbiddenRule('action: drill\nexcept: drill in 7');

it('matches an except line across the break before an afterthought', () => {
  expect(isAccepted('You can drill, but in 7.', drilling)).toBe(true);
});

it('ignores an afterthought that adds to the act', () => {
  expect(isAccepted('You can drill, but in 7 too.', drilling)).toBe(false);
});

it('accepts a precondition in an afterthought', () => {
  const rule = createForbiddenRule('action: continue\nunless after: new permit');

  expect(isAccepted('We can continue, but on a new permit.', rule)).toBe(true);
});
