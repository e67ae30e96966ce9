import { GRADES } from '@caplamp/domain/srs';
import * as fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '../../server/src/clock';
import { NETWORK_FAULTS } from './faulty-network';
import { LEARNER_ACTIONS } from './learner-actions';

/** Few ids, so that the two phones often change the same record. */
const contentIdArbitrary = fc.constantFrom('berm', 'ramp', 'stope');

function defineStep(
  type: string,
  weight: number,
  fields: Record<string, fc.Arbitrary<unknown>> = {},
) {
  const arbitrary = fc.record(
    { type: fc.constant(type), phoneIndex: fc.nat(1), ...fields },
    { noNullPrototype: true },
  );
  return { arbitrary, weight };
}

function defineActionStep(weight: number, actionNames: string[]) {
  return defineStep('record', weight, {
    action: fc.constantFrom(...actionNames),
    id: contentIdArbitrary,
    grade: fc.constantFrom(...GRADES),
    score: fc.nat(100),
  });
}

const stepArbitrary = fc.oneof(
  defineActionStep(8, ['gradeCard', 'finishReview', 'finishSession']),
  defineActionStep(4, Object.keys(LEARNER_ACTIONS)),
  defineStep('sync', 12, {
    faults: fc.array(fc.constantFrom(...NETWORK_FAULTS), { minLength: 2, maxLength: 2 }),
  }),
  defineStep('release_message', 4, { messageIndex: fc.nat(3) }),
  defineStep('restart', 2),
  defineStep('fail_write', 3, { successCount: fc.nat(2), isCrash: fc.boolean() }),
  defineStep('set_clock', 2, {
    offsetMs: fc.constantFrom(0, 10 * MINUTE_MS, DAY_MS, 365 * DAY_MS, -DAY_MS, -9000 * DAY_MS),
  }),
  defineStep('advance_time', 3, { durationMs: fc.constantFrom(MINUTE_MS, DAY_MS, 3 * DAY_MS) }),
);

/** A random sequence of steps, each on one of two phones that share an account. */
export const scheduleArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
