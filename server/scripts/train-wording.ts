import { writeFileSync } from 'node:fs';

import { listSets, readSet } from '../evaluation/safety/labelled-sets';
import { fitWeights } from '../evaluation/wording/fit-weights';
import { formatWeightsModule } from '../evaluation/wording/format-weights';
import {
  createAuthoredExamples,
  createTrainingExamples,
} from '../evaluation/wording/training-examples';
import { loadContent } from '../src/catalogue/content/load-content';
import { getAnswerNodes } from '../src/catalogue/items';
import { CONTENT_DIRECTORY } from '../src/paths';

/** Each feature adds about 10 bytes to the app's bundle. */
const MAX_FEATURE_COUNT = 36_000;
const OUTPUT_URL = new URL(
  '../../packages/domain/src/safety/wording/weights.generated.ts',
  import.meta.url,
);

const answerNodes = loadContent(CONTENT_DIRECTORY).items.flatMap(({ kind, data }) =>
  kind === 'scenario' ? getAnswerNodes(data) : [],
);
const examples = [
  ...createTrainingExamples(listSets(/\.jsonl$/).flatMap(readSet)),
  ...answerNodes.flatMap(createAuthoredExamples),
];
const weights = fitWeights(examples, MAX_FEATURE_COUNT);
writeFileSync(OUTPUT_URL, formatWeightsModule(weights));
process.stdout.write(`Fitted ${weights.size} weights to ${examples.length} answers\n`);
