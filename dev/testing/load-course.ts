import path from 'node:path';

import type { CatalogueItem } from '@/lib/api';

import { loadContent } from '../../server/src/catalogue/content/load-content';
import { toCatalogueItem } from '../../server/src/catalogue/items';

/** Returns server/content as the list that a phone downloads. */
export function loadCourse(): CatalogueItem[] {
  return loadContent(path.resolve('server/content')).items.map(toCatalogueItem);
}
