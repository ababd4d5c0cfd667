import type { ReactElement } from 'react';
import { colors } from '../../theme';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Flex';

type Props = { label: string; value: string | null | undefined; valueColor?: string };

/** Renders nothing without a value. */
export function FactRow({ label, value, valueColor }: Props): ReactElement | null {
  if (!value) return null;
  return (
    <Row accessible isSpread isWrapping>
      <AppText color={colors.textSecondary}>{label}</AppText>
      <AppText variant="label" color={valueColor}>
        {value}
      </AppText>
    </Row>
  );
}
