import { attachLastWord, attachTrailingNumber } from './line-breaks';

it('joins the last two words of a paragraph', () => {
  expect(attachLastWord('Try again in a moment.')).toBe('Try again in a\u00a0moment.');
});

it('leaves two long last words free to wrap', () => {
  expect(attachLastWord('Hay resultados pendientes.')).toBe('Hay resultados pendientes.');
});

it('joins only a trailing number to the word before it', () => {
  expect(attachTrailingNumber('Truck 14 at pump 4')).toBe('Truck 14 at pump\u00a04');
});

it('joins a number that ends the last sentence', () => {
  expect(attachTrailingNumber('Stop conveyor 2.')).toBe('Stop conveyor\u00a02.');
});

it('joins a number that ends an earlier sentence', () => {
  expect(attachTrailingNumber('Near tank 4. Not safe.')).toBe('Near tank\u00a04. Not safe.');
});
