import { fileURLToPath } from 'node:url';

/** The course in a source checkout. The production build takes its directory as an argument. */
export const CONTENT_DIRECTORY = fileURLToPath(new URL('../../../content', import.meta.url));
