import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';

import { Icon } from '../text/Icon';
import { Card } from './Card';
import { ListRow, type ListRowProps } from './ListRow';

interface ListCardProps extends ListRowProps {
  /** Greys the card out, shows a padlock and ignores presses. */
  locked?: boolean;
}

const LOCKED_ROW_PROPS = {
  disabled: true,
  titleColor: 'muted',
  trailing: <Icon icon={Lock} />,
} as const;

export function ListCard({ locked = false, style, ...rowProps }: ListCardProps) {
  return (
    <Card padded={false} tone={locked ? 'neutral' : undefined}>
      <ListRow {...rowProps} {...(locked && LOCKED_ROW_PROPS)} style={[styles.row, style]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 76 },
});
