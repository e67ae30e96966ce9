import { expect, it } from 'vitest';

import { CONTENT_DIRECTORY } from '../paths';
import { loadContent } from './content/load-content';
import { toCatalogueItem } from './items';

const { kind, data } = loadContent(CONTENT_DIRECTORY).items.find(
  (item) => item.kind === 'safety_rule',
);

it("drops a safety rule's examples", () => {
  expect(toCatalogueItem({ kind, data }).data).not.toHaveProperty('examples');
});

it("drops the comment lines of a safety rule's pattern", () => {
  const pattern = '# Verbs\nstart\n# Slang\nfire up';

  expect(toCatalogueItem({ kind, data: { ...data, pattern } }).data.pattern).toBe('start\nfire up');
});
