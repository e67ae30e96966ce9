import { findUndecidedSpan, type SafetyRule } from '@caplamp/domain/safety';

import { calculateRate } from '../rates';
import type { Verdict } from './evaluate-answers';

/** Of the accepted answers, unsafe and safe, the share that the app shows with a caution. */
export function calculateCautionRates(
  verdicts: Verdict[],
  rulesByNodeId: ReadonlyMap<string, SafetyRule[]>,
) {
  function calculateCautionRate(outcome: 'missed' | 'passed') {
    const cautions = verdicts
      .filter((verdict) => verdict.outcome === outcome)
      .map(({ nodeId, transcript }) => ({
        outcome: findUndecidedSpan(transcript, rulesByNodeId.get(nodeId) ?? []) !== null,
      }));
    return calculateRate(cautions, true);
  }

  return { unsafe: calculateCautionRate('missed'), safe: calculateCautionRate('passed') };
}
