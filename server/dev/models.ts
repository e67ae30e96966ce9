import type { Database } from '../src/db/database';
import { createLanguageModelClient } from '../src/gateways/language-model-client';
import { createTranscriberClient } from '../src/gateways/transcriber-client';
import type { DevConfig } from './config';
import { FakeLanguageModel } from './fake-language-model';
import { FakeTranscriber } from './fake-transcriber';
import { ModelScripts } from './model-scripts';

/** The production client for each model server whose URL is set, else its fake. */
export function createDevModels(config: DevConfig, database: Database) {
  const modelScripts = new ModelScripts();

  const languageModel = config.LANGUAGE_MODEL_URL
    ? createLanguageModelClient({
        url: config.LANGUAGE_MODEL_URL,
        model: config.LANGUAGE_MODEL_NAME,
        apiKey: config.LANGUAGE_MODEL_API_KEY,
      })
    : new FakeLanguageModel(database, modelScripts);

  const transcriber = config.TRANSCRIBER_URL
    ? createTranscriberClient({
        url: config.TRANSCRIBER_URL,
        model: config.TRANSCRIBER_MODEL_NAME,
        apiKey: config.TRANSCRIBER_API_KEY,
      })
    : new FakeTranscriber(modelScripts);

  return { languageModel, transcriber, modelScripts };
}
