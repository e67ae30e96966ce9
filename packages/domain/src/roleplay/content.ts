import type { IntentNode } from '../intent';
import type { SafetyRule, SynonymGroup } from '../safety';

export interface Branch {
  intent: string;
  nextNodeId: string;
  examples: readonly string[];
}

export interface AnswerNode extends IntentNode {
  id: string;
  terminal: false;
  safetyRuleIds: readonly string[];
  reportFieldIds: readonly string[];
  branches: readonly Branch[];
}

export type ScenarioNode = AnswerNode | { id: string; terminal: true };

export interface ReportField {
  id: string;
  label: string;
  pattern: string;
  modelValue: string;
}

export interface Scenario {
  id: string;
  title: string;
  startNodeId: string;
  nodes: readonly ScenarioNode[];
  report: { fields: readonly ReportField[] } | null;
}

export interface RuleContent {
  safetyRules: readonly SafetyRule[];
  synonymGroups: readonly SynonymGroup[];
}

/** The catalogue items of one session. They do not change while it runs. */
export interface RolePlayContent extends RuleContent {
  scenario: Scenario;
}

export function getById<Item extends { id: string }>(items: readonly Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error(`The role-play's content has no item with id ${id}`);
  return item;
}

function isAnswerNode<Node extends ScenarioNode>(node: Node): node is Extract<Node, AnswerNode> {
  return !node.terminal;
}

export function getAnswerNode<Node extends ScenarioNode>(
  scenario: { nodes: readonly Node[] },
  nodeId: string,
): Extract<Node, AnswerNode> {
  return getById(scenario.nodes.filter(isAnswerNode), nodeId);
}

/** The branch of `intent`, or the default branch when `intent` is null. */
export function getBranch<NodeBranch extends Branch>(
  node: { id: string; branches: readonly NodeBranch[] },
  intent: string | null,
): NodeBranch {
  const branch = node.branches.find((candidate) => intent === null || candidate.intent === intent);
  if (!branch) throw new Error(`Node ${node.id} has no branch with intent ${intent}`);
  return branch;
}

export function getNodeRules<Rule extends SafetyRule>(
  content: { safetyRules: readonly Rule[] },
  node: AnswerNode,
): Rule[] {
  return node.safetyRuleIds.map((ruleId) => getById(content.safetyRules, ruleId));
}

/** The count of learner turns from `nodeId` to an ending, along the default branches. */
export function countMainPathTurns(
  scenario: Pick<Scenario, 'nodes' | 'startNodeId'>,
  nodeId = scenario.startNodeId,
): number {
  const node = getById(scenario.nodes, nodeId);
  return node.terminal ? 0 : 1 + countMainPathTurns(scenario, getBranch(node, null).nextNodeId);
}
