/** Keeps each number on the line of the word before it, as in "bench 50". For display only. */
export function attachNumbers(text: string): string {
  return text.replace(/([a-z]) (?=\d)/gi, '$1\u00a0');
}
