/** Sources come from the catalogue and never from an answer, so the cache size is bounded. */
export function memoizeParser<Result>(parse: (source: string) => Result) {
  const resultsBySource = new Map<string, Result>();
  return (source: string): Result => {
    const result = resultsBySource.get(source) ?? parse(source);
    resultsBySource.set(source, result);
    return result;
  };
}
