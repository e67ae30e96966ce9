import { readdirSync } from 'node:fs';
import path from 'node:path';

import { readLabelledAnswers, type LabelledAnswer } from './evaluate-answers';

const SETS_DIRECTORY = path.join(import.meta.dirname, 'sets');

export function listSets(namePattern: RegExp): string[] {
  return readdirSync(SETS_DIRECTORY).filter((fileName) => namePattern.test(fileName));
}

export function readSet(fileName: string): LabelledAnswer[] {
  return readLabelledAnswers(path.join(SETS_DIRECTORY, fileName));
}
