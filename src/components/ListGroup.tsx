import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Card } from './Card';
import { ListCell } from './ListCell';
import { Text } from './Text';

type Props = { title?: string; footnote?: string; children: ReactNode };

/** A card of rows with dividers between them. */
export function ListGroup({ title, footnote, children }: Props): ReactNode {
  const rowCount = Children.count(children);
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="label" color="onSurfaceVariant" style={styles.outerText}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.map(children, (row, index) => (
          <ListCell isFirst={index === 0} isLast={index === rowCount - 1}>
            {row}
          </ListCell>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="caption" color="onSurfaceVariant" style={styles.outerText}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  outerText: { paddingHorizontal: SPACING.xs },
  card: { padding: 0, gap: 0 },
});
