import { findAssertedSpan, validatePattern } from '@caplamp/domain/safety';

import { getAnswerNodes, type Scenario } from '../items';
import type { RuleLibrary } from '../rule-library';
import { prefixIssues, type ValidationIssue } from './issues';
import { validateAnswerNode } from './validate-answer-node';
import { getDefaultPath } from './validate-graph';

function* validateReport(
  scenario: Scenario,
  { synonymGroups }: RuleLibrary,
): Iterable<ValidationIssue> {
  const defaultPath = getDefaultPath(scenario);
  const nodes = getAnswerNodes(scenario);

  for (const { id, pattern } of scenario.report?.fields ?? []) {
    const path = `report.fields[${id}].pattern`;
    // Any answer can fill any field, so the pattern runs with every node's values.
    const patternErrors = nodes.flatMap(({ values }) =>
      validatePattern({ pattern, synonymGroups, values }),
    );
    yield* [...new Set(patternErrors)].map((message) => ({ path, message }));
    if (patternErrors.length > 0) continue;

    const fillIndex = defaultPath.findIndex(({ modelPhrase, values }) =>
      findAssertedSpan({ transcript: modelPhrase, pattern, synonymGroups, values }),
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

export function* validateScenarioPatterns(
  scenario: Scenario,
  library: RuleLibrary,
): Iterable<ValidationIssue> {
  for (const node of getAnswerNodes(scenario)) {
    yield* prefixIssues(`nodes[${node.id}]`, validateAnswerNode(node, library));
  }
  yield* validateReport(scenario, library);
}
