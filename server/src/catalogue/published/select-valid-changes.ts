import { setImmediate } from 'node:timers/promises';

import { type AuthoredItem, getItemKey, getReferenceKey, type ItemReference } from '../items';
import { createRuleLibrary } from '../rule-library';
import { CATALOGUE_ITEM_KINDS } from '../schemas/catalogue-changes';
import { formatIssue, type ValidationIssue } from '../validation/issues';
import { listDependencyKeys } from '../validation/list-dependencies';
import { createItemValidator } from '../validation/validate-item';

export interface ItemChange extends ItemReference {
  /** Null removes the item. */
  item: AuthoredItem | null;
}

export type ValidationError = ItemReference & ValidationIssue;

function applyChanges(catalogue: AuthoredItem[], changes: ItemChange[]): AuthoredItem[] {
  const changedKeys = new Set(changes.map(getReferenceKey));
  return [
    ...catalogue.filter((item) => !changedKeys.has(getItemKey(item))),
    ...changes.flatMap(({ item }) => item ?? []),
  ];
}

/** Validates the changed items and their dependents, and attributes each issue to a change. */
async function findErrors(catalogue: AuthoredItem[], changes: ItemChange[]) {
  const candidateCatalogue = applyChanges(catalogue, changes);
  const library = createRuleLibrary(candidateCatalogue);
  const validateItem = createItemValidator(candidateCatalogue);
  const sharedChanges = changes.filter(
    ({ kind }) => kind === 'safety_rule' || kind === 'synonym_group',
  );

  function findItemErrors(item: AuthoredItem): ValidationError[] {
    if (changes.some((change) => change.item === item)) {
      return validateItem(item).map((issue) => ({ kind: item.kind, id: item.data.id, ...issue }));
    }
    const dependencyKeys = sharedChanges.length > 0 ? listDependencyKeys(item, library) : [];
    const causes = sharedChanges.filter((change) =>
      dependencyKeys.includes(getReferenceKey(change)),
    );
    const [issue] = causes.length > 0 ? validateItem(item) : [];
    if (!issue) return [];
    const message = `The change would break the published ${getItemKey(item)}: ${formatIssue(issue)}`;
    return causes.map(({ kind, id }) => ({ kind, id, path: '', message }));
  }

  const errors: ValidationError[] = [];
  for (const kind of CATALOGUE_ITEM_KINDS) {
    for (const item of candidateCatalogue.filter((candidate) => candidate.kind === kind)) {
      errors.push(...findItemErrors(item));
      // A widely used rule revalidates most scenarios, which must not stall other requests.
      if (kind === 'scenario' || kind === 'safety_rule') await setImmediate();
    }
    // Later kinds are not judged against a broken rule or group, which is about to be dropped.
    if (errors.length > 0) break;
  }
  return errors;
}

async function dropInvalidChanges(
  catalogue: AuthoredItem[],
  changes: ItemChange[],
): Promise<ItemChange[]> {
  const invalidKeys = new Set((await findErrors(catalogue, changes)).map(getReferenceKey));
  if (invalidKeys.size === 0) return changes;
  const remainingChanges = changes.filter((change) => !invalidKeys.has(getReferenceKey(change)));
  return dropInvalidChanges(catalogue, remainingChanges);
}

/** Selects the changes that leave `catalogue` valid as a whole, and explains the others. */
export async function selectValidChanges(catalogue: AuthoredItem[], changes: ItemChange[]) {
  // Changes are tried together first, because a rule and a scenario can need each other's edit.
  const validChanges = await dropInvalidChanges(catalogue, changes);
  const errors: ValidationError[] = [];

  // A broken dependent drops all of its changed dependencies. Alone, only the cause fails.
  for (const change of changes.filter((candidate) => !validChanges.includes(candidate))) {
    const changeErrors = await findErrors(applyChanges(catalogue, validChanges), [change]);
    if (changeErrors.length === 0) validChanges.push(change);
    errors.push(...changeErrors);
  }
  return { validChanges, errors };
}
