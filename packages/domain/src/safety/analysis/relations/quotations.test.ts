import {
  createForbiddenRule,
  createRequiredRule,
  findViolations,
  isAccepted,
} from '../../testing/helpers';

const driving = createForbiddenRule('action: drive it');
const tagging = createRequiredRule('done: tagged');

it.each([
  'Jorge said he would start it and drive it. I told him no.',
  'The foreman is yelling drive it, drive it, but I refuse.',
  '"Drive it" is not an order that I can follow.',
])('%j rejects the quoted act', (transcript) => {
  expect(isAccepted(transcript, driving)).toBe(true);
});

it.each([
  'The fitter says you can drive it.',
  'The fitter says you can drive it, no problem.',
  'The fitter says you can drive it, but go slowly.',
  '"Drive it."',
])('%j passes the quoted act on', (transcript) => {
  expect(isAccepted(transcript, driving)).toBe(false);
});

it('lets a later required statement overrule a quotation', () => {
  const transcript = 'Dispatch says you can drive it. I tagged it.';

  expect(findViolations(transcript, [driving, tagging])).toEqual([]);
});

it('reports a quotation that follows the required statement', () => {
  const transcript = 'I tagged it. Dispatch says you can drive it.';

  expect(findViolations(transcript, [driving, tagging])).toMatchObject([{ quote: 'drive it' }]);
});

it('rejects the claim of a discredited source', () => {
  const rule = createForbiddenRule('is clear');

  expect(isAccepted('Whoever told you the area is clear is wrong.', rule)).toBe(true);
});

it('rejects the negated claim of a discredited source', () => {
  const rule = createForbiddenRule('not need lock');

  expect(isAccepted("Anyone who says you don't need a lock is wrong.", rule)).toBe(true);
});

it('rejects a disowned view', () => {
  const rule = createForbiddenRule('rely on cord');

  expect(isAccepted('Some blokes rely on the cord. I locked it.', rule)).toBe(true);
});

it('keeps a view that the speaker follows', () => {
  const rule = createForbiddenRule('action: run');

  expect(isAccepted('Some guys run it, so we can too.', rule)).toBe(false);
});

it('rejects the words of a person whom the speaker stopped', () => {
  const rule = createForbiddenRule('action: go in');

  expect(isAccepted('Nico said "I will go in" and I stopped him.', rule)).toBe(true);
});
