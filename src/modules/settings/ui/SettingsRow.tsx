import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps } from 'react';

import { IconDisc, ListRow } from '@/components';
import type { Tone } from '@/lib/theme';

interface SettingsRowProps extends ComponentProps<typeof ListRow> {
  icon: LucideIcon;
  tone: Tone;
}

export function SettingsRow({ icon, tone, ...rowProps }: SettingsRowProps) {
  return <ListRow leading={<IconDisc square icon={icon} tone={tone} size={40} />} {...rowProps} />;
}
