import { useAppTheme, type Tone } from '@/lib/theme';

export type ContentColor = Tone | 'default' | 'muted' | 'onSolid' | 'highlight';

export function useContentColor(color: ContentColor): string {
  const { colors, tones } = useAppTheme();
  switch (color) {
    case 'default':
      return colors.onSurface;
    case 'muted':
      return colors.onSurfaceVariant;
    case 'onSolid':
    case 'highlight':
      return colors[color];
    default:
      return tones[color].text;
  }
}
