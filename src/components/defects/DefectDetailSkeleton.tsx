import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { mediaSizes } from '../../theme/media';
import { Card } from '../display/Card';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

export function DefectDetailSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.screen}>
      <Card>
        <SkeletonBlock width="55%" />
        <SkeletonBlock />
        <SkeletonBlock width="80%" />
      </Card>
      <SkeletonBlock height={mediaSizes.gridSkeleton} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ screen: { padding: spacing.lg } });
