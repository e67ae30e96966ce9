import type { Transcriber, TranscriptionRequest } from '../src/gateways/transcriber';
import type { ModelScripts } from './model-scripts';

const PLACEHOLDER_TRANSCRIPT =
  'Placeholder: this development server has no speech recognition. Tap Edit and type your answer.';

export class FakeTranscriber implements Transcriber {
  constructor(private readonly scripts: ModelScripts) {}

  async transcribe({ userId }: TranscriptionRequest): Promise<string> {
    const { transcripts } = await this.scripts.simulateRequest(userId);
    return transcripts?.shift() ?? PLACEHOLDER_TRANSCRIPT;
  }
}
