import { expect, it } from 'vitest';

import { CONTENT_DIRECTORY } from '../paths';
import { loadContent } from './content/load-content';
import { toCatalogueItem } from './items';

const { items } = loadContent(CONTENT_DIRECTORY);
const { kind, data } = items.find((item) => item.kind === 'safety_rule');
const scenarioItem = items.find((item) => item.kind === 'scenario');

it("drops a safety rule's examples", () => {
  expect(toCatalogueItem({ kind, data }).data).not.toHaveProperty('examples');
});

it("drops the comment lines of a safety rule's pattern", () => {
  const pattern = '# Verbs\nstart\n# Slang\nfire up';

  expect(toCatalogueItem({ kind, data: { ...data, pattern } }).data.pattern).toBe('start\nfire up');
});

it("restores the schema's key order", () => {
  const reversedData = Object.fromEntries(Object.entries(scenarioItem.data).reverse());

  expect(JSON.stringify(toCatalogueItem({ kind: 'scenario', data: reversedData }))).toBe(
    JSON.stringify(toCatalogueItem(scenarioItem)),
  );
});
