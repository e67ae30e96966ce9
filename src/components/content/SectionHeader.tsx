import { SPACING } from '@/lib/theme';

import { HeadingRow } from './HeadingRow';

export function SectionHeader(props: { title: string; detail?: string }) {
  return <HeadingRow {...props} variant="titleMedium" style={{ paddingTop: SPACING.xs }} />;
}
