import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Card } from './Card';
import { Divider } from './Divider';

type Props = { children: ReactNode };

/** A card of InfoRow or LinkRow children with dividers between them. */
export function RowGroup({ children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingVertical: spacing.md } });
