import { statSync } from 'node:fs';
import path from 'node:path';

import { CONTENT_DIRECTORY } from '../src/paths';

/** npm runs a script in server/ and keeps the caller's directory in INIT_CWD. */
export function resolveContentDirectory(argument = CONTENT_DIRECTORY): string {
  const contentDirectory = path.resolve(process.env.INIT_CWD ?? '', argument);
  if (!statSync(contentDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    process.stderr.write(`Content directory not found: ${contentDirectory}\n`);
    process.exit(1);
  }
  return contentDirectory;
}
