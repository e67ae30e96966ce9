import { createInterface } from 'node:readline';

import {
  type AnswerCheckResult,
  createAnswerChecker,
} from '../src/catalogue/content/answer-checker';
import { loadContent } from '../src/catalogue/content/load-content';
import { resolveContentDirectory } from './resolve-content-directory';

const checkAnswer = createAnswerChecker(loadContent(resolveContentDirectory(process.argv[2])));

function checkLine(line: string): AnswerCheckResult {
  try {
    return checkAnswer(JSON.parse(line));
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    return { error: `Expected JSON {"nodeId", "transcript"}: ${error.message}` };
  }
}

let lineNumber = 0;
for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  lineNumber += 1;
  if (line.trim() === '') continue;

  // An error is a result too, so that output lines stay aligned with input lines.
  const result = checkLine(line.trim());
  process.stdout.write(`${JSON.stringify(result)}\n`);
  if ('error' in result) {
    process.stderr.write(`Line ${lineNumber}: ${result.error}\n`);
    process.exitCode = 1;
  }
}
