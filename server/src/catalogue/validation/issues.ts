export interface ValidationIssue {
  /** The field inside the item. A list element is named by its id if it has one, else by index. */
  path: string;
  message: string;
}

const MAX_VALUE_LENGTH = 200;

export function formatValue(value: unknown): string {
  const json = JSON.stringify(value);
  return json.length > MAX_VALUE_LENGTH ? `${json.slice(0, MAX_VALUE_LENGTH)}…` : json;
}

export function formatIssue({ path, message }: ValidationIssue): string {
  return path ? `${path}: ${message}` : message;
}

export function prefixIssues(prefix: string, issues: Iterable<ValidationIssue>): ValidationIssue[] {
  return [...issues].map(({ path, message }) => ({ path: `${prefix}.${path}`, message }));
}

export function validateUniqueness(path: string, values: string[]): ValidationIssue[] {
  const duplicates = new Set(values.filter((value, index) => values.indexOf(value) !== index));
  return [...duplicates].map((value) => ({ path, message: `Duplicate ${formatValue(value)}` }));
}
