import { type AuthoredItem, getItemKey, getReferenceKey, type ItemReference } from '../items';
import { CATALOGUE_ITEM_KINDS } from '../schemas/catalogue-changes';
import { formatIssue, type ValidationIssue } from '../validation/issues';
import { createItemValidator, dependsOn } from '../validation/validate-item';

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

/**
 * Validates the changed items and their dependents, and attributes each issue to a change. It
 * stops at the first kind with errors, so that a broken rule does not fail the scenarios that use it.
 */
function findErrors(catalogue: AuthoredItem[], changes: ItemChange[]): ValidationError[] {
  const candidateCatalogue = applyChanges(catalogue, changes);
  const validateItem = createItemValidator(candidateCatalogue);

  function findItemErrors(item: AuthoredItem): ValidationError[] {
    if (changes.some((change) => change.item === item)) {
      return validateItem(item).map((issue) => ({ kind: item.kind, id: item.data.id, ...issue }));
    }
    const dependencies = changes.filter((change) => dependsOn(item, change));
    const [issue] = dependencies.length > 0 ? validateItem(item) : [];
    if (!issue) return [];
    const message = `The change would break the published ${getItemKey(item)}: ${formatIssue(issue)}`;
    return dependencies.map(({ kind, id }) => ({ kind, id, path: '', message }));
  }

  for (const kind of CATALOGUE_ITEM_KINDS) {
    const errors = candidateCatalogue.filter((item) => item.kind === kind).flatMap(findItemErrors);
    if (errors.length > 0) return errors;
  }
  return [];
}

function dropInvalidChanges(catalogue: AuthoredItem[], changes: ItemChange[]): ItemChange[] {
  const invalidKeys = new Set(findErrors(catalogue, changes).map(getReferenceKey));
  if (invalidKeys.size === 0) return changes;
  const remainingChanges = changes.filter((change) => !invalidKeys.has(getReferenceKey(change)));
  return dropInvalidChanges(catalogue, remainingChanges);
}

/** Selects the changes that leave `catalogue` valid as a whole, and explains the others. */
export function selectValidChanges(catalogue: AuthoredItem[], changes: ItemChange[]) {
  // Changes are tried together first, because a rule and a scenario can need each other's edit.
  const validChanges = new Set(dropInvalidChanges(catalogue, changes));
  const errors: ValidationError[] = [];

  // A broken dependent drops all of its changed dependencies. Alone, only the cause fails.
  for (const change of changes.filter((candidate) => !validChanges.has(candidate))) {
    const changeErrors = findErrors(applyChanges(catalogue, [...validChanges]), [change]);
    if (changeErrors.length === 0) validChanges.add(change);
    errors.push(...changeErrors);
  }
  return { validChanges: [...validChanges], errors };
}
