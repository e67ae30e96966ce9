import { type AuthoredItem, getItemKey } from '../items';
import { validateUniqueness, type ValidationIssue } from './issues';

/** The keys of the items that declare each id, by `<field>:<id>`. */
type IdOwners = Map<string, string[]>;

/** Learners' records name these ids without a kind or parent, so each is unique across items. */
function getGlobalIdsByField({ kind, data }: AuthoredItem): Record<string, string[]> {
  switch (kind) {
    case 'scenario':
      return { id: [data.id], nodes: data.nodes.map(({ id }) => id) };
    case 'lesson':
      return { id: [data.id], exercises: data.exercises.map(({ id }) => id) };
    case 'vocab_set':
      return { id: [data.id], items: data.items.map(({ id }) => id) };
    default:
      return {};
  }
}

export function indexIdOwners(items: AuthoredItem[]): IdOwners {
  const owners: IdOwners = new Map();
  for (const item of items) {
    for (const [field, ids] of Object.entries(getGlobalIdsByField(item))) {
      for (const key of ids.map((id) => `${field}:${id}`)) {
        owners.set(key, [...(owners.get(key) ?? []), getItemKey(item)]);
      }
    }
  }
  return owners;
}

export function* validateIds(item: AuthoredItem, owners: IdOwners): Iterable<ValidationIssue> {
  for (const [field, ids] of Object.entries(getGlobalIdsByField(item))) {
    yield* validateUniqueness(field, ids);
    for (const id of ids) {
      const otherOwner = owners.get(`${field}:${id}`)?.find((key) => key !== getItemKey(item));
      if (otherOwner) yield { path: field, message: `Id "${id}" is also used by ${otherOwner}` };
    }
  }
}
