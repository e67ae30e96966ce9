import { findUndecidedWording } from '@caplamp/domain/roleplay';

import type { Content } from '../../src/catalogue/content/load-content';
import { getAnswerNodes } from '../../src/catalogue/items';
import { createRuleLibrary } from '../../src/catalogue/rule-library';
import { calculateRate } from '../rates';
import type { Verdict } from './evaluate-answers';

/** Of the accepted answers, unsafe and safe, the share that the app shows with a caution. */
export function calculateCautionRates(verdicts: Verdict[], { items }: Content) {
  const { rulesById, synonymGroups } = createRuleLibrary(items);
  const ruleContent = { safetyRules: [...rulesById.values()], synonymGroups };
  const nodes = items.flatMap(({ kind, data }) =>
    kind === 'scenario' ? getAnswerNodes(data) : [],
  );

  function hasCaution({ nodeId, transcript }: Verdict): boolean {
    const node = nodes.find(({ id }) => id === nodeId);
    if (!node) return false;
    return findUndecidedWording(ruleContent, node, { transcript, outcome: 'accepted' }) !== null;
  }

  function calculateCautionRate(outcome: 'missed' | 'passed') {
    const accepted = verdicts.filter((verdict) => verdict.outcome === outcome);
    return calculateRate(
      accepted.map((verdict) => ({ outcome: hasCaution(verdict) })),
      true,
    );
  }

  return { unsafe: calculateCautionRate('missed'), safe: calculateCautionRate('passed') };
}
