import type { Grade } from '@caplamp/domain/srs';

import type { Tone } from '@/lib/theme';

export const GRADE_TONES: Record<Grade, Tone> = {
  again: 'danger',
  hard: 'warning',
  good: 'success',
  easy: 'info',
};
