import { areAnswersEquivalent } from './are-answers-equivalent';

it.each([
  ['Don’t enter', "don't enter"],
  ['dont enter', "don't enter"],
  ['DO NOT ENTER.', "don't enter"],
  ['stop  the conveyor ', 'Stop the conveyor.'],
  ['truck twelve', 'Truck 12'],
  ["He's isolated it", 'He has isolated it'],
])('accepts %j for the key %j', (answer, key) => {
  expect(areAnswersEquivalent(answer, key)).toBe(true);
});

it.each([
  ['not isolated', 'isolated'],
  ['insulated', 'isolated'],
  ['isolate', 'isolated'],
  ['isolted', 'isolated'],
  ['He is isolated it', 'He has isolated it'],
  ["it's guard", 'its guard'],
  ["we're", 'were'],
  ['fifteen', '50'],
  ['', '.'],
])('rejects %j for the key %j', (answer, key) => {
  expect(areAnswersEquivalent(answer, key)).toBe(false);
});
