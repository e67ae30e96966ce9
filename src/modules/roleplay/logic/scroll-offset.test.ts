import { calculateScrollOffset, isBannerEndBelowViewport } from './scroll-offset';

const LAYOUT = {
  anchorOffset: 100,
  banner: { y: 200, height: 300 },
  contentHeight: 700,
  taskHeight: 180,
};

it.each([
  { position: 'the answer when the banner also fits', viewportHeight: 600, expectedOffset: 100 },
  {
    position: "the banner's end when only the banner fits",
    viewportHeight: 350,
    expectedOffset: 150,
  },
  { position: "the banner's top when it does not fit", viewportHeight: 250, expectedOffset: 200 },
])('scrolls to $position', ({ viewportHeight, expectedOffset }) => {
  expect(calculateScrollOffset({ ...LAYOUT, viewportHeight }, false)).toBe(expectedOffset);
});

it.each([
  { position: 'the answer when the task also fits', viewportHeight: 650, expectedOffset: 100 },
  { position: "the task's end when the task fits", viewportHeight: 250, expectedOffset: 450 },
  { position: "the task's top when it does not fit", viewportHeight: 120, expectedOffset: 520 },
])('reveals the task by scrolling to $position', ({ viewportHeight, expectedOffset }) => {
  expect(calculateScrollOffset({ ...LAYOUT, viewportHeight }, true)).toBe(expectedOffset);
});

it.each([
  { hiddenHeight: 25, expected: true },
  { hiddenHeight: 24, expected: false },
])(
  'counts a banner with $hiddenHeight dp hidden as cut: $expected',
  ({ hiddenHeight, expected }) => {
    const layout = { ...LAYOUT, viewportHeight: 300 - hiddenHeight };

    expect(isBannerEndBelowViewport(layout, 200)).toBe(expected);
  },
);
