export interface ExampleParts {
  prefix: string;
  match: string;
  suffix: string;
}

/** `match` is `term` with any ending ("misfires"), or empty when `example` does not contain it. */
export function splitExample(example: string, term: string): ExampleParts {
  const termPattern = term.split(/\W+/).join('\\W+');
  const [, prefix = example, match = '', suffix = ''] =
    new RegExp(`^(.*?)\\b(${termPattern}(?:e?[sd]|ing)?)\\b(.*)$`, 'is').exec(example) ?? [];
  return { prefix, match, suffix };
}
