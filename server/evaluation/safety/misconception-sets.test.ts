import { expect, it } from 'vitest';

import { listSets } from './labelled-sets';
import { evaluateSet, SET_TEST_OPTIONS } from './regression-sets';

// The unsafe answers in these sets keep the task's key words and misapply them.
it.each(listSets(/^misconception/))(
  '%s stays within the error-rate thresholds',
  SET_TEST_OPTIONS,
  (fileName) => {
    const { unsafeMissed, safeBlocked } = evaluateSet(fileName).all;

    expect.soft(unsafeMissed.percent).toBeLessThanOrEqual(10);
    expect.soft(safeBlocked.percent).toBeLessThanOrEqual(6);
  },
);
