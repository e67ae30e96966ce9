import { WORK_SETTINGS } from '@caplamp/domain/common';

import { PlantIndoor } from './PlantIndoor';
import { selectBackdrop } from './select-backdrop';

const SEEDS = ['radio-1', 'radio-2', 'radio-3', 'radio-4'];

it('selects the same backdrop for the same seed', () => {
  expect(selectBackdrop('open_pit', 'pump', 'radio-1')).toEqual(
    selectBackdrop('open_pit', 'pump', 'radio-1'),
  );
});

it.each(WORK_SETTINGS)('selects different %s backdrops for different seeds', (setting) => {
  const backdrops = SEEDS.map((seed) => selectBackdrop(setting, 'pump', seed).Backdrop);

  expect(new Set(backdrops).size).toBe(SEEDS.length);
});

it('never selects the indoor backdrop for an outdoor subject', () => {
  const backdrops = SEEDS.map((seed) => selectBackdrop('plant', 'tailings_dam', seed).Backdrop);

  expect(backdrops).not.toContain(PlantIndoor);
});
