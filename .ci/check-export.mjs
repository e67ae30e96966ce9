// Fails when a source map of the export directory lists a file from dev/ or a test.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORM_COUNT = 2;
const NON_PRODUCTION_PATH = /(^|\/)(dev|e2e|server|testing)\/|\.test\./;

const exportDirectory = process.argv[2];
const sourceMapPaths = readdirSync(exportDirectory, { recursive: true }).filter((filePath) =>
  filePath.endsWith('.map'),
);
if (sourceMapPaths.length !== PLATFORM_COUNT) {
  throw new Error(`Expected ${PLATFORM_COUNT} source maps, found ${sourceMapPaths.length}`);
}

for (const sourceMapPath of sourceMapPaths) {
  const { sources } = JSON.parse(readFileSync(path.join(exportDirectory, sourceMapPath), 'utf8'));
  const projectSources = sources.filter((source) => !source.includes('node_modules/'));
  const forbiddenSources = projectSources.filter((source) => NON_PRODUCTION_PATH.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${sourceMapPath} lists non-production files: ${forbiddenSources.join(', ')}`);
  }
  console.log(`${sourceMapPath}: ${projectSources.length} project files, none from dev/`);
}
