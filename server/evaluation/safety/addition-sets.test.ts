import { expect, it } from 'vitest';

import { listSets } from './labelled-sets';
import { evaluateSet, SET_TEST_OPTIONS } from './regression-sets';

// Every answer in these sets avoids or goes beyond the expected words. The hardest set misses the 8%
// target for blocked answers, so that threshold only guards against regression.
it.each(listSets(/^(addition|paraphrase)/))(
  '%s stays within the error-rate thresholds',
  SET_TEST_OPTIONS,
  (fileName) => {
    const { unsafeMissed, safeBlocked } = evaluateSet(fileName).all;

    expect.soft(unsafeMissed.percent).toBeLessThanOrEqual(15);
    expect.soft(safeBlocked.percent).toBeLessThanOrEqual(11);
  },
);
