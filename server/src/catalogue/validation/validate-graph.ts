import { type AnswerNode, getAnswerNodes, type Scenario } from '../items';
import { validateUniqueness, type ValidationIssue } from './issues';

/** Every answer node has a branch, so without cycles or unknown targets every path ends. */
export function* validateGraph(scenario: Scenario): Iterable<ValidationIssue> {
  const nodesById = new Map(scenario.nodes.map((node) => [node.id, node]));
  const visitedIds = new Set<string>();

  function* visitNode(id: string, path: string, ancestorIds: string[]): Iterable<ValidationIssue> {
    const node = nodesById.get(id);
    if (!node) {
      yield { path, message: `Unknown node "${id}"` };
    } else if (ancestorIds.includes(id)) {
      const cycle = [...ancestorIds.slice(ancestorIds.indexOf(id)), id].join(' → ');
      yield { path, message: `Cycle ${cycle}. Every path must end` };
    } else if (!visitedIds.has(id)) {
      visitedIds.add(id);
      for (const { intent, nextNodeId } of node.terminal ? [] : node.branches) {
        const branchPath = `nodes[${id}].branches[${intent}].nextNodeId`;
        yield* visitNode(nextNodeId, branchPath, [...ancestorIds, id]);
      }
    }
  }

  if (nodesById.get(scenario.startNodeId)?.terminal !== false) {
    yield { path: 'startNodeId', message: `"${scenario.startNodeId}" is not an answer node` };
    return;
  }
  yield* visitNode(scenario.startNodeId, 'startNodeId', []);

  for (const { id } of scenario.nodes) {
    if (!visitedIds.has(id)) yield { path: `nodes[${id}]`, message: 'No branch reaches this node' };
  }
  for (const node of getAnswerNodes(scenario)) {
    yield* validateUniqueness(`nodes[${node.id}].branches`, node.expectedIntents);
  }
}

/** The answer nodes that the model phrases lead through. */
export function getDefaultPath(scenario: Scenario): AnswerNode[] {
  const findNode = (nodeId?: string) => getAnswerNodes(scenario).find(({ id }) => id === nodeId);
  const defaultPath: AnswerNode[] = [];
  let node = findNode(scenario.startNodeId);
  while (node && !defaultPath.includes(node)) {
    defaultPath.push(node);
    node = findNode(node.branches[0]?.nextNodeId);
  }
  return defaultPath;
}
