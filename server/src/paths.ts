import { fileURLToPath } from 'node:url';

// This file and the bundles in dist/ are both one level below the server's root directory.
const ROOT_URL = new URL('../', import.meta.url);

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', ROOT_URL));
export const CONTENT_DIRECTORY = fileURLToPath(new URL('content', ROOT_URL));
