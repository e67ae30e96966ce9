import { type AuthoredItem, getAnswerNodes, type ItemReference } from '../items';
import { createRuleLibrary, type RuleLibrary } from '../rule-library';
import { prefixIssues, type ValidationIssue } from './issues';
import { indexIdOwners, validateIds } from './validate-ids';
import { validatePlacementItem, validateQuestion } from './validate-question';
import { validateSafetyRule, validateSynonymGroup } from './validate-rules';
import { validateScenario } from './validate-scenario';

function validateData(
  { kind, data }: AuthoredItem,
  library: RuleLibrary,
): Iterable<ValidationIssue> {
  switch (kind) {
    case 'synonym_group':
      return validateSynonymGroup(data, library);
    case 'safety_rule':
      return validateSafetyRule(data, library);
    case 'scenario':
      return validateScenario(data, library);
    case 'lesson':
      return data.exercises.flatMap((exercise) =>
        prefixIssues(`exercises[${exercise.id}]`, validateQuestion(exercise)),
      );
    case 'placement_item':
      return validatePlacementItem(data);
    case 'language_rule':
    case 'vocab_set':
      return [];
  }
}

/** Returns the checks beyond its schema that an item of `catalogue` must pass to be published. */
export function createItemValidator(catalogue: AuthoredItem[]) {
  const idOwners = indexIdOwners(catalogue);
  const library = createRuleLibrary(catalogue);
  return (item: AuthoredItem) => [...validateIds(item, idOwners), ...validateData(item, library)];
}

/** Whether a change to `reference` can make `item` invalid. */
export function dependsOn(item: AuthoredItem, reference: ItemReference): boolean {
  // Groups name other groups, and the intent matcher reads all of them.
  if (reference.kind === 'synonym_group') {
    return ['synonym_group', 'safety_rule', 'scenario'].includes(item.kind);
  }
  return (
    reference.kind === 'safety_rule' &&
    item.kind === 'scenario' &&
    getAnswerNodes(item.data).some((node) => node.safetyRuleIds.includes(reference.id))
  );
}
