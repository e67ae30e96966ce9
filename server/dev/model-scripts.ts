import { setTimeout as delay } from 'node:timers/promises';

import { z } from 'zod';

import { ModelServerError } from '../src/gateways/model-server';

export const modelScriptSchema = z
  .strictObject({
    /** Consumed in order, one for each recording. */
    transcripts: z.array(z.string()),
    violatedRuleIds: z.array(z.string()),
    intent: z.string().nullable(),
    feedback: z.object({
      score: z.int(),
      maintain: z.array(z.string()),
      correct: z.array(z.string()),
    }),
    delayMs: z.int().min(0),
    isUnavailable: z.boolean(),
  })
  .partial();

type ModelScript = z.infer<typeof modelScriptSchema>;

/** The replies that tests prescribe for the fake models. Each user has one, so tests can overlap. */
export class ModelScripts {
  private readonly scriptsByUserId = new Map<string, ModelScript>();

  setScript(userId: string, script: ModelScript): void {
    this.scriptsByUserId.set(userId, script);
  }

  /** Applies the script's delay and failure, then returns the script. */
  async simulateRequest(userId: string): Promise<ModelScript> {
    const script = this.scriptsByUserId.get(userId) ?? {};
    await delay(script.delayMs ?? 0);
    if (script.isUnavailable) throw new ModelServerError('The script sets isUnavailable');
    return script;
  }
}
