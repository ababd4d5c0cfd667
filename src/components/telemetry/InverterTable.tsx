import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing, tones } from '../../theme';
import { parameterTableSizes } from '../../theme/monitoring';
import type { InverterParam } from '../../types/api';
import { formatShortDateTime } from '../../utils/dates';
import { AppText } from '../display/AppText';
import { Divider } from '../display/Divider';
import { Column, Row } from '../layout/Flex';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

// A gateway may send one set of parameters in several requests.
const SAME_UPDATE_TOLERANCE_MS = 2 * 60_000;
const SKELETON_ROW_COUNT = 10;

type Props = {
  param: InverterParam;
  /** The newest `updatedAt` in the table, in epoch milliseconds. An older row shows its own. */
  lastUpdateTime: number;
};

export function InverterTableHeader(): ReactElement {
  return (
    <Row style={styles.header}>
      <AppText variant="chip" color={tones.neutral.text} style={styles.code}>
        Code
      </AppText>
      <Row isFlexible isSpread>
        <AppText variant="chip" color={tones.neutral.text}>
          Parameter
        </AppText>
        <AppText variant="chip" color={tones.neutral.text}>
          Value
        </AppText>
      </Row>
    </Row>
  );
}

export function InverterTableSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_value, index) => (
        <Row key={index} isSpread>
          <SkeletonBlock width="15%" />
          <SkeletonBlock width="55%" />
          <SkeletonBlock width="20%" />
        </Row>
      ))}
    </Skeleton>
  );
}

export function InverterParamRow({ param, lastUpdateTime }: Props): ReactElement {
  const isOlder = lastUpdateTime - Date.parse(param.updatedAt) > SAME_UPDATE_TOLERANCE_MS;
  return (
    <Column gap="md">
      <Row accessible align="baseline">
        <AppText variant="label" color={tones.violet.text} style={styles.code}>
          {param.code}
        </AppText>
        <Column gap="xxs" isFlexible>
          <AppText>{param.name}</AppText>
          {isOlder && (
            <AppText variant="caption" color={colors.textSecondary}>
              {`As of ${formatShortDateTime(param.updatedAt)}`}
            </AppText>
          )}
        </Column>
        <AppText variant="row" align="right" style={styles.value}>
          {param.value}
          {param.unit !== '' && (
            <AppText variant="caption" color={colors.textSecondary}>{` ${param.unit}`}</AppText>
          )}
        </AppText>
      </Row>
      <Divider />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: tones.neutral.tint,
  },
  skeleton: { gap: spacing.xxxl, padding: spacing.lg },
  code: { minWidth: parameterTableSizes.codeColumn, maxWidth: '30%' },
  value: { maxWidth: '40%', fontVariant: ['tabular-nums'] },
});
