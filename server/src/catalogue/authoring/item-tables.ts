import { lessons, placementItems } from '../../db/schema/authoring-lessons';
import { languageRules, safetyRules, synonymGroups } from '../../db/schema/authoring-rules';
import { scenarios } from '../../db/schema/authoring-scenarios';
import { vocabSets } from '../../db/schema/authoring-vocabulary';

/** The table that holds the id and status of each kind of item. */
export const ITEM_TABLES = {
  synonym_group: synonymGroups,
  safety_rule: safetyRules,
  language_rule: languageRules,
  scenario: scenarios,
  vocab_set: vocabSets,
  lesson: lessons,
  placement_item: placementItems,
};
