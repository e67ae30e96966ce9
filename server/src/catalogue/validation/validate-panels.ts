import type { ScenarioDomain } from '@caplamp/domain/common';

import { getAnswerNodes, type Scenario } from '../items';
import { validateUniqueness, type ValidationIssue } from './issues';

const REQUIRED_PANELS: Partial<Record<ScenarioDomain, 'radio' | 'report' | 'board'>> = {
  radio: 'radio',
  incident_report: 'report',
  shift_coordination: 'board',
  handover: 'board',
};

/** Reports each text of the board and of its updates that has no translations. */
export function validateBoardTranslations(scenario: Scenario): ValidationIssue[] {
  const { board } = scenario;
  if (!board) return [];

  const rows = board.rows.map(({ id, translations }) => ({
    path: `board.rows[${id}]`,
    translations,
  }));
  const updates = getAnswerNodes(scenario).flatMap((node) =>
    node.branches.flatMap(({ intent, boardUpdates }) =>
      boardUpdates.map(({ translations }, index) => ({
        path: `nodes[${node.id}].branches[${intent}].boardUpdates[${index}]`,
        translations,
      })),
    ),
  );
  return [{ path: 'board', translations: board.translations }, ...rows, ...updates]
    .filter(({ translations }) => !translations)
    .map(({ path }) => ({ path: `${path}.translations`, message: 'Required field is missing' }));
}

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
