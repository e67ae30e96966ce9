import { extractCode, findNewPasswordError, isPlausibleEmail } from './credentials';

it.each([
  [' Ana.Soto+mine@Example.CL ', true],
  ['ana@example', false],
  ['ana soto@example.cl', false],
  ['ana@example.cl.', false],
  [`${'a'.repeat(250)}@example.cl`, false],
])('judges the address %j as plausible: %s', (text, expected) => {
  expect(isPlausibleEmail(text)).toBe(expected);
});

it.each([
  ['48', '48'],
  [' 482 913\n', '482913'],
  ['482-913', '482913'],
  ['4829137', '482913'],
  ['For 15 minutes your code is 482913.', '482913'],
])('extracts the code from %j', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});

it.each([
  [7, 'tooShort'],
  [8, null],
  [128, null],
  [129, 'tooLong'],
])('reports a new password of %i characters as %s', (length, expected) => {
  expect(findNewPasswordError('x'.repeat(length))).toBe(expected);
});
