import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { RowGroup } from '../display/RowGroup';
import { Row } from '../layout/Flex';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

const ROW_COUNT = 7;

export function StockSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.container}>
      <RowGroup>
        {Array.from({ length: ROW_COUNT }, (_value, index) => (
          <Row key={index} isSpread style={styles.row}>
            <SkeletonBlock width="25%" />
            <SkeletonBlock width="55%" />
          </Row>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  row: { paddingVertical: spacing.xs },
});
