import { findAssertedSpan } from './find-asserted-span';

function findLocation(transcript) {
  return findAssertedSpan({
    transcript,
    pattern: 'mill 2\nball mill 2',
    synonymGroups: [],
    values: {},
  });
}

it('returns the span of the longest asserted phrase', () => {
  expect(findLocation('It was at ball mill two.')).toEqual({ start: 10, end: 23 });
});

it.each(['Maybe at mill 2.', 'It was not at mill 2.', 'Was it at mill 2?'])(
  'returns null for %j',
  (transcript) => {
    expect(findLocation(transcript)).toBeNull();
  },
);
