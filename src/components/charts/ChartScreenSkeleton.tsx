import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { chartSizes } from '../../theme/monitoring';
import { Card } from '../display/Card';
import { Row } from '../layout/Flex';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

type Props = {
  /** The number of figure cards in each row above the chart. */
  cardCounts: number[];
};

export function ChartScreenSkeleton({ cardCounts }: Props): ReactElement {
  return (
    <Skeleton style={styles.screen}>
      {cardCounts.map((cardCount, rowIndex) => (
        <Row key={rowIndex}>
          {Array.from({ length: cardCount }, (_value, index) => (
            <Card key={index} style={styles.figureCard}>
              <SkeletonBlock width="50%" />
              <SkeletonBlock width="80%" />
            </Card>
          ))}
        </Row>
      ))}
      <Card>
        <SkeletonBlock width="45%" />
        <SkeletonBlock height={chartSizes.height} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', padding: spacing.lg },
  figureCard: { flex: 1 },
});
