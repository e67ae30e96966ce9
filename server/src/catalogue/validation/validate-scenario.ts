import { findAssertedSpan, validatePattern } from '@caplamp/domain/safety';

import { getAnswerNodes, type Scenario } from '../items';
import type { RuleLibrary } from '../rule-library';
import { prefixIssues, type ValidationIssue } from './issues';
import { validateAnswerNode } from './validate-answer-node';
import { getDefaultPath, validateGraph } from './validate-graph';
import { validatePanels } from './validate-panels';

function* validateReport(
  scenario: Scenario,
  { synonymGroups }: RuleLibrary,
): Iterable<ValidationIssue> {
  const defaultPath = getDefaultPath(scenario);

  for (const { id, pattern } of scenario.report?.fields ?? []) {
    const path = `report.fields[${id}].pattern`;
    const patternErrors = validatePattern({ pattern, synonymGroups, values: {} });
    yield* patternErrors.map((message) => ({ path, message }));
    if (patternErrors.length > 0) continue;

    const fillIndex = defaultPath.findIndex(({ modelPhrase }) =>
      findAssertedSpan({ transcript: modelPhrase, pattern, synonymGroups, values: {} }),
    );
    if (fillIndex === -1) {
      yield { path, message: 'No model phrase on the default path fills this field' };
      continue;
    }
    for (const node of defaultPath.slice(0, fillIndex)) {
      if (node.reportFieldIds.includes(id)) {
        yield {
          path,
          message: `Node "${node.id}" needs this field before a model phrase fills it`,
        };
      }
    }
  }
}

export function* validateScenario(
  scenario: Scenario,
  library: RuleLibrary,
): Iterable<ValidationIssue> {
  const graphIssues = [...validateGraph(scenario)];
  yield* graphIssues;
  yield* validatePanels(scenario);
  for (const node of getAnswerNodes(scenario)) {
    yield* prefixIssues(`nodes[${node.id}]`, validateAnswerNode(node, library));
  }
  if (graphIssues.length === 0) yield* validateReport(scenario, library);
}
