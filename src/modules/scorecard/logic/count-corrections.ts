import type { Scorecard } from '@/lib/api';

/** The count of turns that were unsafe at first and safe on a retry. */
export function countCorrections({ correct }: Scorecard): number {
  return correct.filter(({ kind }) => kind === 'corrected_on_retry').length;
}
