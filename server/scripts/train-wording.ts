import { writeFileSync } from 'node:fs';

import { listSets, readSet } from '../evaluation/safety/labelled-sets';
import { fitWeights } from '../evaluation/wording/fit-weights';
import { formatWeightsModule } from '../evaluation/wording/format-weights';
import {
  createAuthoredExamples,
  createTrainingExamples,
  createWrittenExamples,
} from '../evaluation/wording/training-examples';
import { readWrittenAnswers } from '../evaluation/writing/written-answers';
import { loadContent } from '../src/catalogue/content/load-content';
import { getAnswerNodes, type AuthoredItem } from '../src/catalogue/items';
import { CONTENT_DIRECTORY } from '../src/paths';

/** Each feature adds about 10 bytes to the app's bundle. */
const MAX_FEATURE_COUNT = 36_000;
const OUTPUT_URL = new URL(
  '../../packages/domain/src/safety/wording/weights.generated.ts',
  import.meta.url,
);

/** One list for each turn of a scenario, or for each free-text exercise of a lesson. */
function listAuthoredAnswers({ kind, data }: AuthoredItem): string[][] {
  if (kind === 'scenario') {
    return getAnswerNodes(data).map(({ modelPhrase, branches }) => [
      modelPhrase,
      ...branches.flatMap(({ examples }) => examples),
    ]);
  }
  if (kind !== 'lesson') return [];
  return data.exercises.flatMap(({ modelAnswer }) => (modelAnswer ? [[modelAnswer]] : []));
}

const { items } = loadContent(CONTENT_DIRECTORY);
const examples = [
  ...createTrainingExamples(listSets(/\.jsonl$/).flatMap(readSet)),
  ...createWrittenExamples(['training.jsonl', 'tuning.jsonl'].flatMap(readWrittenAnswers)),
  ...items.flatMap(listAuthoredAnswers).flatMap(createAuthoredExamples),
];
const weights = fitWeights(examples, MAX_FEATURE_COUNT);
writeFileSync(OUTPUT_URL, formatWeightsModule(weights));
process.stdout.write(`Fitted ${weights.size} weights to ${examples.length} answers\n`);
