import { Children, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '@/lib/theme';

import { Card } from './Card';

/** One card of rows with a divider between them. */
export function ListGroup({ children }: PropsWithChildren) {
  // `toArray` drops the children that a condition left out, which must get no divider.
  const rows = Children.toArray(children);
  return (
    <Card padded={false}>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider bold style={styles.divider} />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: SPACING.lg },
});
