import { normalizeTranscript } from './normalize-transcript';

function normalizeText(text) {
  return normalizeTranscript(text)
    .map((token) => token.text)
    .join(' ');
}

it.each(['Don’t enter', 'dont enter', 'DO NOT ENTER.', "don't   enter "])(
  'reads %j as "do not enter"',
  (text) => {
    expect(normalizeText(text)).toBe('do not enter');
  },
);

it.each([
  ['its locked', 'it is locked'],
  ['the truck is on its side', 'the truck is on its side'],
  ['ill call', 'i will call'],
  ['he is ill today', 'he is ill today'],
  ['were staying', 'we are staying'],
  ['the brakes were bad', 'the brakes were bad'],
])('resolves the missing apostrophe of %j from its context', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

it.each([
  ['twenty-two', '22'],
  ['five zero', '50'],
  ['five cero', '50'],
  ['one hundred and five', '105'],
  ['one thousand five hundred', '1500'],
  ['1,500', '1500'],
  ['nineteen point five', '19.5'],
  ['twenty decimal eight', '20.8'],
  ['quarter after ten', '10 15'],
  ['level four oh nine thirty', 'level 4 oh 9 30'],
  ['19,5%', '19.5 percent'],
  ['LV7', 'lv 7'],
  ['14:30 one of the fitters', '14 30 1 of the fitters'],
  ['thirty minutes past two', '2 30'],
  ["cell two's alarm", 'cell 2 alarm'],
  ["Truck forty's gone by", 'truck 40 gone by'],
  ["thirty one's parked", '31 parked'],
])('writes the number in %j as %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

it.each(['2:30', '2.30', '0230', '2h30', 'two thirty', 'half past two'])(
  'reads %j as an hour and minutes',
  (text) => {
    expect(normalizeText(text)).toBe('2 30');
  },
);

it.each([
  ['refuge three four people', 'refuge 3 4 people'],
  ['mill two two thirty', 'mill 2 2 30'],
  ['Truck twenty, two loads', 'truck 20 2 loads'],
])('keeps the separate numbers of %j apart', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

it('drops fillers', () => {
  expect(normalizeText('Um, stop, uh, now')).toBe('stop now');
});

it('gives a joined number the offsets of all its words', () => {
  expect(normalizeTranscript('Truck one two.')[1]).toEqual({ text: '12', start: 6, end: 13 });
});
