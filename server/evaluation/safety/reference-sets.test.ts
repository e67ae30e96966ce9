import { expect, it } from 'vitest';

import { listSets } from './labelled-sets';
import { evaluateSet, expectErrorRateTargets, SET_TEST_OPTIONS } from './regression-sets';

it.each(listSets(/^(reference|stress)/))(
  '%s stays within the error-rate thresholds',
  SET_TEST_OPTIONS,
  (fileName) => {
    const summary = evaluateSet(fileName);
    const { firstRuleCorrect, conflictFirst } = summary.all;

    expectErrorRateTargets(summary);
    expect(firstRuleCorrect.percent + conflictFirst.percent).toBeGreaterThanOrEqual(95);
  },
);
