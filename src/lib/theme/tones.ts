export type Tone = 'success' | 'warning' | 'danger' | 'info' | 'neutral' | 'accent';

export interface ToneColors {
  /** Text and icons on the page, a card, `tint` or `surface`. */
  text: string;
  /** Background of a small element: a badge, a disc, a notice. */
  tint: string;
  /** Background of a whole card. */
  surface: string;
  /** Outline of `surface`. */
  border: string;
  /** Background under `colors.onSolid`. */
  solid: string;
  /** Bars, rings and charts. Its contrast is too low for text. */
  graphic: string;
}

export const LIGHT_TONES: Record<Tone, ToneColors> = {
  success: {
    text: '#047857',
    tint: '#D1FAE5',
    surface: '#ECFDF5',
    border: '#A7F3D0',
    solid: '#047857',
    graphic: '#10B981',
  },
  warning: {
    text: '#B45309',
    tint: '#FEF3C7',
    surface: '#FFFBEB',
    border: '#FDE68A',
    solid: '#B45309',
    graphic: '#F59E0B',
  },
  danger: {
    text: '#B91C1C',
    tint: '#FEE2E2',
    surface: '#FEF2F2',
    border: '#FECACA',
    solid: '#DC2626',
    graphic: '#DC2626',
  },
  info: {
    text: '#1D4ED8',
    tint: '#DBEAFE',
    surface: '#EFF6FF',
    border: '#BFDBFE',
    solid: '#2563EB',
    graphic: '#3B82F6',
  },
  neutral: {
    text: '#374151',
    tint: '#E5E7EB',
    surface: '#F3F4F6',
    border: '#E5E7EB',
    solid: '#4B5563',
    graphic: '#9CA3AF',
  },
  accent: {
    text: '#6D28D9',
    tint: '#EDE9FE',
    surface: '#F5F3FF',
    border: '#DDD6FE',
    solid: '#7C3AED',
    graphic: '#8B5CF6',
  },
};

export const DARK_TONES: Record<Tone, ToneColors> = {
  success: {
    text: '#34D399',
    tint: '#0A4536',
    surface: '#0B2A25',
    border: '#0F5C47',
    solid: '#047857',
    graphic: '#10B981',
  },
  warning: {
    text: '#FCD34D',
    tint: '#43300E',
    surface: '#2B210F',
    border: '#65470F',
    solid: '#B45309',
    graphic: '#F59E0B',
  },
  danger: {
    text: '#F87171',
    tint: '#4A1A1F',
    surface: '#2C151B',
    border: '#7F1D1D',
    solid: '#DC2626',
    graphic: '#EF4444',
  },
  info: {
    text: '#93C5FD',
    tint: '#1C3563',
    surface: '#12203D',
    border: '#1E40AF',
    solid: '#2563EB',
    graphic: '#60A5FA',
  },
  neutral: {
    text: '#E5E7EB',
    tint: '#374151',
    surface: '#151D2B',
    border: '#283243',
    solid: '#4B5563',
    graphic: '#8590A2',
  },
  accent: {
    text: '#C4B5FD',
    tint: '#3A2870',
    surface: '#211A40',
    border: '#5B21B6',
    solid: '#7C3AED',
    graphic: '#A78BFA',
  },
};
