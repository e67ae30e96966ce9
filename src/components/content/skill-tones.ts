import type { Skill } from '@caplamp/domain/common';

import type { Tone } from '@/lib/theme';

export const SKILL_TONES: Record<Skill, Tone> = {
  speaking: 'success',
  grammar: 'accent',
  reading: 'info',
  listening: 'success',
  writing: 'warning',
};
