import { readFileSync } from 'node:fs';

import type { z } from 'zod';

export function readJsonLines<Line>(filePath: string, lineSchema: z.ZodType<Line>): Line[] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => lineSchema.parse(JSON.parse(line)));
}
