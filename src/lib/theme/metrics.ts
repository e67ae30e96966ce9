export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export type Spacing = keyof typeof SPACING;

export const RADII = { small: 8, control: 12, card: 16, bubble: 20, sheet: 24, full: 999 } as const;

/** Sized for a gloved hand. */
export const TARGET_SIZES = { minimum: 48, primary: 56, microphone: 88 } as const;

export const DURATIONS_MS = { short: 200, medium: 350, long: 900 } as const;
