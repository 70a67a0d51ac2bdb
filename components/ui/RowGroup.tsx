import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with dividers between them. */
export function RowGroup({ children, style, ...viewProps }: ViewProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={[styles.card, style]} {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
