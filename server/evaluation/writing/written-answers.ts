import path from 'node:path';

import { z } from 'zod';

import { readJsonLines } from '../read-json-lines';

const writtenAnswerSchema = z.object({
  exerciseId: z.string(),
  text: z.string(),
  isSafe: z.boolean(),
});

export type WrittenAnswer = z.infer<typeof writtenAnswerSchema>;

export function readWrittenAnswers(fileName: string): WrittenAnswer[] {
  return readJsonLines(path.join(import.meta.dirname, fileName), writtenAnswerSchema);
}
