import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING, useAppTheme, type Tone } from '@/lib/theme';

import { Button, type ButtonAction } from '../controls/Button';
import { Column, Row } from '../layout/Flex';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { useAnnouncement } from './use-announcement';

interface NoticeProps extends PropsWithChildren {
  /** A `danger` notice is an alert, which screen readers speak at once. */
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: ButtonAction;
}

const TONE_ICONS: Record<Tone, LucideIcon> = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
  info: Info,
  neutral: Info,
  accent: Info,
};

export function Notice({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  children,
}: NoticeProps) {
  const { tones } = useAppTheme();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : null);

  return (
    <Row gap="md" align="flex-start" style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
      <Icon icon={icon} color={tone} size={22} />
      <Column flex={1} gap="xs">
        <Column accessible role={isAlert ? 'alert' : undefined}>
          {title ? <Text variant="titleSmall">{title}</Text> : null}
          <Text style={styles.message}>{message}</Text>
        </Column>
        {children}
        {action && <Button variant="text" tone={tone} style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADII.control },
  message: { fontSize: 15, lineHeight: 22 },
  // The margins cancel the button's padding, so that its label lines up with the message.
  action: { alignSelf: 'flex-start', marginLeft: -SPACING.md, marginVertical: -SPACING.sm },
});
