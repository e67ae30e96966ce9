import { getBranch, getById, MAX_RETRY_COUNT } from '@caplamp/domain/roleplay';
import { expect, type Page } from '@playwright/test';

import type { AnswerNode, ApiClient } from '@/lib/api';
import { en } from '@/lib/i18n/locales/en';

import { fetchCatalogue } from './catalogue';
import { clickButton } from './controls';
import type { Texts } from './texts';

/** The answer nodes that the model phrases lead through. */
async function fetchMainPath(apiClient: ApiClient, scenarioId: string): Promise<AnswerNode[]> {
  const { scenarios } = await fetchCatalogue(apiClient);
  const { nodes, startNodeId } = getById(scenarios, scenarioId);
  const path: AnswerNode[] = [];
  let node = getById(nodes, startNodeId);
  while (!node.terminal) {
    path.push(node);
    node = getById(nodes, getBranch(node, null).nextNodeId);
  }
  return path;
}

export async function sendTypedAnswer(page: Page, texts: Texts, transcript: string): Promise<void> {
  const textbox = page.getByRole('textbox');
  const typeButton = page.getByRole('button', { name: texts.voice.composer.type, exact: true });
  // The text box replaces the button as soon as the app detects a lost connection.
  await textbox.or(typeButton).click();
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
    private readonly texts: Texts,
  ) {}

  static async open(page: Page, apiClient: ApiClient, scenarioId: string, texts: Texts = en) {
    await page.goto(`/scenario/${scenarioId}`);
    return RolePlayPage.startFromBrief(page, apiClient, scenarioId, texts);
  }

  static async startFromBrief(
    page: Page,
    apiClient: ApiClient,
    scenarioId: string,
    texts: Texts = en,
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

  async openScorecard(): Promise<void> {
    await this.clickButton(this.texts.roleplay.ending.openScorecard);
    await this.page.getByRole('button', { name: this.texts.scorecard.share }).waitFor();
  }

  async continueAfterError(): Promise<void> {
    await this.clickButton(this.texts.common.actions.continue);
    this.nodeIndex += 1;
  }
}
