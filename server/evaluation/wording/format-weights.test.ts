import { expect, it } from 'vitest';

import { formatWeightsModule } from './format-weights';

it('puts the features with one rounded weight in one row', () => {
  const weights = new Map([
    ['skip', 1.24],
    ['hid', 1.16],
    ['wait', -0.5],
  ]);

  expect(formatWeightsModule(weights)).toContain('  [1.2,"hid,skip"],\n  [-0.5,"wait"],');
});

it('omits a weight that rounds to zero', () => {
  expect(formatWeightsModule(new Map([['truck', -0.04]]))).not.toContain('truck');
});
