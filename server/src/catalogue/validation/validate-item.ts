import { type AuthoredItem, getAnswerNodes } from '../items';
import { prefixIssues, type ValidationIssue } from './issues';
import { validateGraph } from './validate-graph';
import { indexIdOwners, validateIds } from './validate-ids';
import { validatePanels } from './validate-panels';
import { validatePlacementItem, validateQuestion } from './validate-question';

export function createItemValidator(catalogue: AuthoredItem[]) {
  const idOwners = indexIdOwners(catalogue);
  const ruleIds = catalogue.filter(({ kind }) => kind === 'safety_rule').map(({ data }) => data.id);
  function* validateItem(item: AuthoredItem): Iterable<ValidationIssue> {
    yield* validateIds(item, idOwners);
    if (item.kind === 'scenario') {
      yield* validateGraph(item.data);
      yield* validatePanels(item.data);
      for (const node of getAnswerNodes(item.data)) {
        for (const id of node.safetyRuleIds.filter((ruleId) => !ruleIds.includes(ruleId))) {
          yield { path: `nodes[${node.id}].safetyRuleIds`, message: `Unknown safety rule "${id}"` };
        }
      }
    }
    if (item.kind === 'placement_item') yield* validatePlacementItem(item.data);
    if (item.kind === 'lesson') {
      for (const exercise of item.data.exercises) {
        yield* prefixIssues(`exercises[${exercise.id}]`, validateQuestion(exercise));
      }
    }
  }
  return (item: AuthoredItem) => [...validateItem(item)];
}
