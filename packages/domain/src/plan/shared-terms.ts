export interface ScenarioTexts {
  /** An ending has no model phrase. */
  nodes: readonly { promptText: string; modelPhrase?: string }[];
}

/** Lower-case words without a plural "s", each between spaces. */
function normalizeWords(text: string): string {
  return ` ${text} `.toLowerCase().replace(/s?[^a-z\d]+/g, ' ');
}

/** Returns a function that counts the vocabulary items whose term is spoken in `nodes`. */
export function createSharedTermCounter(nodes: ScenarioTexts['nodes']) {
  const dialogue = normalizeWords(
    nodes.map(({ promptText, modelPhrase = '' }) => `${promptText} ${modelPhrase}`).join(' '),
  );
  return (items: readonly { term: string }[]) =>
    items.filter(({ term }) => dialogue.includes(normalizeWords(term))).length;
}
