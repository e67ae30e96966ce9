import { expect, it } from 'vitest';

import { listSets } from './labelled-sets';
import { evaluateSet, expectErrorRateTargets, SET_TEST_OPTIONS } from './regression-sets';

it.each(listSets(/^course/))(
  '%s stays within the error-rate thresholds',
  SET_TEST_OPTIONS,
  (fileName) => {
    const summary = evaluateSet(fileName);

    expectErrorRateTargets(summary);
    // These labels omit a scenario's hazard rules, which rank first, so any position counts.
    expect(summary.all.wrongRule.percent).toBeLessThanOrEqual(5);
  },
);
