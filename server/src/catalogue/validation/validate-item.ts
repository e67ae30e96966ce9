import type { AuthoredItem } from '../items';
import { createRuleLibrary, type RuleLibrary } from '../rule-library';
import { prefixIssues, type ValidationIssue } from './issues';
import { validateExerciseRules } from './validate-exercise-rules';
import { validateGraph } from './validate-graph';
import { indexIdOwners, validateIds } from './validate-ids';
import { validatePanels } from './validate-panels';
import {
  validateExerciseTranslations,
  validateTranslationCoverage,
} from './validate-prompt-translations';
import { validatePlacementItem, validateQuestion } from './validate-question';
import { validateSafetyRule, validateSynonymGroup } from './validate-rules';
import { validateScenarioPatterns } from './validate-scenario-patterns';

type ItemValidator = (item: AuthoredItem) => ValidationIssue[];

function validateStructure({ kind, data }: AuthoredItem): Iterable<ValidationIssue> {
  switch (kind) {
    case 'scenario':
      return [...validateGraph(data), ...validatePanels(data)];
    case 'lesson':
      return data.exercises.flatMap((exercise) =>
        prefixIssues(`exercises[${exercise.id}]`, [
          ...validateQuestion(exercise),
          ...validateExerciseTranslations(exercise),
        ]),
      );
    case 'placement_item':
      return validatePlacementItem(data);
    default:
      return [];
  }
}

function validatePatterns(
  { kind, data }: AuthoredItem,
  library: RuleLibrary,
): Iterable<ValidationIssue> {
  switch (kind) {
    case 'synonym_group':
      return validateSynonymGroup(data, library);
    case 'safety_rule':
      return validateSafetyRule(data, library);
    case 'scenario':
      return validateScenarioPatterns(data, library);
    case 'lesson':
      return data.exercises.flatMap((exercise) =>
        prefixIssues(`exercises[${exercise.id}]`, validateExerciseRules(exercise, library)),
      );
    default:
      return [];
  }
}

/** The checks that run no pattern. An item that passes them fits the authoring tables. */
export function createStructureValidator(catalogue: AuthoredItem[]): ItemValidator {
  const idOwners = indexIdOwners(catalogue);
  return (item) => [...validateIds(item, idOwners), ...validateStructure(item)];
}

/** All checks beyond its schema that an item of `catalogue` must pass to be published. */
export function createItemValidator(catalogue: AuthoredItem[]): ItemValidator {
  const findStructureIssues = createStructureValidator(catalogue);
  const library = createRuleLibrary(catalogue);
  return (item) => [...findStructureIssues(item), ...validatePatterns(item, library)];
}

/**
 * The checks of publishing, and the required prompt and board translations. Publishing does not require
 * those, so that an author's stored rows without them stay editable.
 */
export function createFileValidator(catalogue: AuthoredItem[]): ItemValidator {
  const validateItem = createItemValidator(catalogue);
  return (item) => [...validateItem(item), ...validateTranslationCoverage(item)];
}
