import { getBranch, getById, MAX_RETRY_COUNT } from '@caplamp/domain/roleplay';
import { expect, type Page } from '@playwright/test';

import { readResponseData, type AnswerNode, type ApiClient } from '@/lib/api';
import { en } from '@/lib/i18n/locales/en';
import type { es } from '@/lib/i18n/locales/es';

import { clickButton } from './controls';

/** The answer nodes that the model phrases lead through. */
async function fetchMainPath(apiClient: ApiClient, scenarioId: string): Promise<AnswerNode[]> {
  const { upserts } = await readResponseData(apiClient.GET('/catalogue'));
  const scenarios = upserts.flatMap((item) => (item.kind === 'scenario' ? item.data : []));
  const { nodes, startNodeId } = getById(scenarios, scenarioId);
  const path: AnswerNode[] = [];
  let node = getById(nodes, startNodeId);
  while (!node.terminal) {
    path.push(node);
    node = getById(nodes, getBranch(node, null).nextNodeId);
  }
  return path;
}

export async function sendTypedAnswer(
  page: Page,
  texts: typeof en | typeof es,
  transcript: string,
): Promise<void> {
  const textbox = page.getByRole('textbox');
  const typeButton = page.getByRole('button', { name: texts.voice.composer.type, exact: true });
  await expect(textbox.or(typeButton)).toBeVisible();
  if (await typeButton.isVisible()) await typeButton.click();
  await textbox.fill(transcript);
  await clickButton(page, texts.voice.composer.send);
  // The composer clears its text, or closes, once the verdict is stored.
  const readValues = () =>
    textbox.evaluateAll((inputs: HTMLInputElement[]) => inputs.map(({ value }) => value));
  await expect.poll(readValues).not.toContain(transcript);
}

/** Drives a role-play along its main path, so that tests do not repeat the course's wording. */
export class RolePlayPage {
  private nodeIndex = 0;

  private constructor(
    private readonly page: Page,
    private readonly mainPath: AnswerNode[],
    private readonly texts: typeof en | typeof es,
  ) {}

  static async open(
    page: Page,
    apiClient: ApiClient,
    scenarioId: string,
    texts: typeof en | typeof es = en,
  ) {
    await page.goto(`/scenario/${scenarioId}`);
    return RolePlayPage.startFromBrief(page, apiClient, scenarioId, texts);
  }

  static async startFromBrief(
    page: Page,
    apiClient: ApiClient,
    scenarioId: string,
    texts: typeof en | typeof es = en,
  ) {
    const rolePlay = new RolePlayPage(page, await fetchMainPath(apiClient, scenarioId), texts);
    await rolePlay.clickButton(texts.roleplay.brief.start);
    return rolePlay;
  }

  getNode(offset = 0): AnswerNode {
    const node = this.mainPath[this.nodeIndex + offset];
    if (!node) throw new Error(`The main path has no node at index ${this.nodeIndex + offset}`);
    return node;
  }

  async clickButton(name: string): Promise<void> {
    await clickButton(this.page, name);
  }

  async sendAnswer(transcript: string): Promise<void> {
    await sendTypedAnswer(this.page, this.texts, transcript);
  }

  /** Answers up to the node `nodeId`, or to the ending. */
  async sendModelPhrases(nodeId?: string): Promise<void> {
    while (this.mainPath[this.nodeIndex]?.id !== nodeId) await this.sendModelPhrase();
  }

  async sendModelPhrase(): Promise<void> {
    await this.sendAnswer(this.getNode().modelPhrase);
    this.nodeIndex += 1;
  }

  async exhaustRetries(transcript: string): Promise<void> {
    for (let count = 0; count <= MAX_RETRY_COUNT; count += 1) await this.sendAnswer(transcript);
  }

  async continueAfterError(): Promise<void> {
    await this.clickButton(this.texts.common.actions.continue);
    this.nodeIndex += 1;
  }
}
