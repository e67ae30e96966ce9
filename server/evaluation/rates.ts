export interface Rate {
  count: number;
  total: number;
  percent: number;
}

export function calculateRate<Outcome>(
  verdicts: { outcome: Outcome }[],
  outcome: NoInfer<Outcome>,
): Rate {
  const count = verdicts.filter((verdict) => verdict.outcome === outcome).length;
  const total = verdicts.length;
  return { count, total, percent: total === 0 ? 0 : (100 * count) / total };
}

export function formatRate({ count, total, percent }: Rate): string {
  return `${percent.toFixed(1)}% (${count}/${total})`;
}
