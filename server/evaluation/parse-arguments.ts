import path from 'node:path';
import { parseArgs } from 'node:util';

/** Exits with the usage of the npm script `scriptName` when the command line names no file. */
export function parseEvaluationArguments(scriptName: string) {
  const { values, positionals } = parseArgs({
    options: { errors: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  if (positionals.length === 0) {
    process.stderr.write(`Usage: npm run ${scriptName} -- [--errors] <file.jsonl>...\n`);
    process.exit(1);
  }
  return {
    shouldListErrors: values.errors,
    // npm runs a script in server/ and keeps the caller's directory in INIT_CWD.
    filePaths: positionals.map((filePath) => path.resolve(process.env.INIT_CWD ?? '', filePath)),
  };
}
