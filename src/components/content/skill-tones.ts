import type { Skill } from '@caplamp/domain/common';

import type { Tone } from '@/lib/theme';

export const SKILL_TONES: Record<Skill, Tone> = {
  speaking: 'success',
  grammar: 'info',
  reading: 'accent',
  listening: 'success',
  writing: 'warning',
};
