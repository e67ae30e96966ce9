import { calculateScrollOffset } from './scroll-offset';

const LAYOUT = { anchorOffset: 100, banner: { y: 200, height: 300 } };

it.each([
  { position: 'the answer when the banner also fits', viewportHeight: 600, expectedOffset: 100 },
  {
    position: "the banner's end when only the banner fits",
    viewportHeight: 350,
    expectedOffset: 150,
  },
  { position: "the banner's top when it does not fit", viewportHeight: 250, expectedOffset: 200 },
])('scrolls to $position', ({ viewportHeight, expectedOffset }) => {
  expect(calculateScrollOffset({ ...LAYOUT, viewportHeight })).toBe(expectedOffset);
});
