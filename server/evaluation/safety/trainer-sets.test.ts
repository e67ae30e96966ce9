import { it } from 'vitest';

import { listSets } from './labelled-sets';
import { evaluateSet, expectErrorRateTargets, SET_TEST_OPTIONS } from './regression-sets';

it.each(listSets(/^trainer/))(
  '%s stays within the error-rate thresholds',
  SET_TEST_OPTIONS,
  (fileName) => {
    expectErrorRateTargets(evaluateSet(fileName));
  },
);
