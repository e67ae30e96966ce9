import {
  addDaysToLocalDate,
  findTextLengthError,
  getLocalDate,
  getTranslatedField,
  isLevelLocked,
  shiftLevel,
} from '.';

describe('findTextLengthError', () => {
  it('treats whitespace as empty', () => {
    expect(findTextLengthError(' \n ', 40)).toBe('empty');
  });

  it('counts an emoji as one code point', () => {
    expect(findTextLengthError('👷'.repeat(40), 40)).toBeNull();
  });

  it('refuses one code point more than the limit', () => {
    expect(findTextLengthError('a'.repeat(41), 40)).toBe('too_long');
  });
});

describe('levels', () => {
  it.each([
    ['B1', 'A2', false],
    ['B2', 'A2', true],
    ['A2', null, false],
    ['B1', null, true],
  ])('for item level %s and learner level %s, locked is %s', (itemLevel, level, expected) => {
    expect(isLevelLocked(itemLevel, level)).toBe(expected);
  });

  it.each([
    ['B1', 1, 'B2'],
    ['A1', -1, 'A1'],
    ['C1', 1, 'C1'],
  ])('shifts %s by %i to %s', (level, stepCount, expected) => {
    expect(shiftLevel(level, stepCount)).toBe(expected);
  });
});

describe('dates', () => {
  it.each([
    ['America/Santiago', '2027-01-12'],
    ['America/Lima', '2027-01-11'],
  ])('returns the local date in %s', (timeZone, expected) => {
    expect(getLocalDate(new Date('2027-01-12T04:30:00Z'), timeZone)).toBe(expected);
  });

  it('adds days across a leap day', () => {
    expect(addDaysToLocalDate('2028-02-28', 2)).toBe('2028-03-01');
  });
});

describe('getTranslatedField', () => {
  const entity = {
    title: 'Lock',
    translations: { es: { title: 'Candado' }, pt: { title: 'Cadeado' } },
  };

  it.each([
    ['en', 'Lock'],
    ['pt', 'Cadeado'],
  ])('returns the %s text', (language, expected) => {
    expect(getTranslatedField(entity, 'title', language)).toBe(expected);
  });
});
