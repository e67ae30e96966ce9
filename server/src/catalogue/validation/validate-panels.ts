import type { ScenarioDomain } from '@caplamp/domain/common';

import { getAnswerNodes, type Scenario } from '../items';
import { validateUniqueness, type ValidationIssue } from './issues';

const REQUIRED_PANELS: Partial<Record<ScenarioDomain, 'radio' | 'report' | 'board'>> = {
  radio: 'radio',
  incident_report: 'report',
  shift_coordination: 'board',
  handover: 'board',
};

export function* validatePanels(scenario: Scenario): Iterable<ValidationIssue> {
  const requiredPanel = REQUIRED_PANELS[scenario.domain];
  if (requiredPanel && !scenario[requiredPanel]) {
    yield { path: requiredPanel, message: `Required when domain is "${scenario.domain}"` };
  }

  const rowIds = scenario.board?.rows.map(({ id }) => id) ?? [];
  const fieldIds = scenario.report?.fields.map(({ id }) => id) ?? [];
  yield* validateUniqueness('board.rows', rowIds);
  yield* validateUniqueness('report.fields', fieldIds);

  for (const node of getAnswerNodes(scenario)) {
    for (const fieldId of node.reportFieldIds.filter((id) => !fieldIds.includes(id))) {
      yield {
        path: `nodes[${node.id}].reportFieldIds`,
        message: `Unknown report field "${fieldId}"`,
      };
    }
    for (const { intent, boardUpdates } of node.branches) {
      for (const { rowId } of boardUpdates.filter((update) => !rowIds.includes(update.rowId))) {
        yield {
          path: `nodes[${node.id}].branches[${intent}].boardUpdates`,
          message: `Unknown board row "${rowId}"`,
        };
      }
    }
  }
}
