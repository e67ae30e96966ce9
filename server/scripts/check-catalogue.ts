import { parseArgs } from 'node:util';

import { loadContent, validateContent } from '../src/catalogue/content/load-content';
import { formatContentReport, summarizeContent } from '../src/catalogue/content/summarize-content';
import { createFileValidator } from '../src/catalogue/validation/validate-item';
import { resolveContentDirectory } from './resolve-content-directory';

const { values, positionals } = parseArgs({
  options: { json: { type: 'boolean' } },
  allowPositionals: true,
});

const contentDirectory = resolveContentDirectory(positionals[0]);
const content = validateContent(loadContent(contentDirectory), createFileValidator);
const report = values.json
  ? JSON.stringify(summarizeContent(content))
  : formatContentReport(content);

process.stdout.write(`${report}\n`);
if (content.errors.length > 0) process.exitCode = 1;
