import fc from 'fast-check';
import { expect, it } from 'vitest';

import { FIXTURE_DIRECTORY } from '../../../test/catalogue-fixtures';
import { loadContent } from '../content/load-content';
import { createItemValidator } from '../validation/validate-item';
import { selectValidChanges } from './select-valid-changes';

const { items } = loadContent(FIXTURE_DIRECTORY);

/** Each is harmless to some items, and breaks others or their dependents. */
const REPLACEMENTS = [
  ['locked out', 'made safe'],
  ['[isolated]', 'isolated'],
  ['keyword_required', 'ai_check'],
  [/\bcall_sign/g, 'unit'],
  [',"unsafe-shortcut"', ''],
  [/pump-lockout.helped|spill-report.closed/g, 'shared.end'],
];

const changeArbitrary = fc
  .tuple(fc.constantFrom(...items), fc.option(fc.constantFrom(...REPLACEMENTS)))
  .map(([item, replacement]) => ({
    kind: item.kind,
    id: item.data.id,
    item: replacement && JSON.parse(JSON.stringify(item).replaceAll(...replacement)),
  }));
const batchArbitrary = fc.uniqueArray(changeArbitrary, { selector: ({ id }) => id });

it('keeps the catalogue valid as a whole through any sequence of changes', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(batchArbitrary, { maxLength: 4 }), async (batches) => {
      let catalogue = items;
      for (const batch of batches) {
        const { validChanges } = await selectValidChanges(catalogue, batch);
        catalogue = [
          ...catalogue.filter(({ data }) => !validChanges.some(({ id }) => id === data.id)),
          ...validChanges.flatMap(({ item }) => item ?? []),
        ];
        expect(catalogue.flatMap(createItemValidator(catalogue))).toEqual([]);
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});
