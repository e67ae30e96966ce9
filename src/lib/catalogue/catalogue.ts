import type {
  AnswerNode,
  CatalogueItem,
  LanguageRule,
  Lesson,
  PlacementItem,
  SafetyRule,
  Scenario,
  SynonymGroup,
  VocabItem,
  VocabSet,
} from '@/lib/api';

export interface Catalogue {
  scenarios: Scenario[];
  lessons: Lesson[];
  vocabSets: VocabSet[];
  placementItems: PlacementItem[];
  synonymGroups: SynonymGroup[];
  languageRules: LanguageRule[];
  scenariosById: Map<string, Scenario>;
  lessonsById: Map<string, Lesson>;
  vocabSetsById: Map<string, VocabSet>;
  vocabItemsById: Map<string, VocabItem>;
  safetyRulesById: Map<string, SafetyRule>;
  answerNodesById: Map<string, { scenario: Scenario; node: AnswerNode }>;
}

function indexById<Entity extends { id: string }>(entities: Entity[]): Map<string, Entity> {
  return new Map(entities.map((entity) => [entity.id, entity]));
}

function indexAnswerNodes(scenarios: Scenario[]): Catalogue['answerNodesById'] {
  const answerNodesById: Catalogue['answerNodesById'] = new Map();
  for (const scenario of scenarios) {
    for (const node of scenario.nodes) {
      if (!node.terminal) answerNodesById.set(node.id, { scenario, node });
    }
  }
  return answerNodesById;
}

export function createCatalogue(items: CatalogueItem[]): Catalogue {
  const scenarios = items.flatMap((item) => (item.kind === 'scenario' ? item.data : []));
  const lessons = items.flatMap((item) => (item.kind === 'lesson' ? item.data : []));
  const vocabSets = items.flatMap((item) => (item.kind === 'vocab_set' ? item.data : []));
  const safetyRules = items.flatMap((item) => (item.kind === 'safety_rule' ? item.data : []));
  return {
    scenarios,
    lessons,
    vocabSets,
    placementItems: items.flatMap((item) => (item.kind === 'placement_item' ? item.data : [])),
    synonymGroups: items.flatMap((item) => (item.kind === 'synonym_group' ? item.data : [])),
    languageRules: items.flatMap((item) => (item.kind === 'language_rule' ? item.data : [])),
    scenariosById: indexById(scenarios),
    lessonsById: indexById(lessons),
    vocabSetsById: indexById(vocabSets),
    vocabItemsById: indexById(vocabSets.flatMap((vocabSet) => vocabSet.items)),
    safetyRulesById: indexById(safetyRules),
    answerNodesById: indexAnswerNodes(scenarios),
  };
}
