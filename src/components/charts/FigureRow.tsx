import type { ReactElement } from 'react';
import { colors, type TextVariant } from '../../theme';
import { AppText } from '../display/AppText';
import { Column, Row } from '../layout/Flex';

export type Figure = { label: string; value: string; color?: string };

type Props = { figures: Figure[]; valueVariant?: TextVariant };

/** Labelled values in columns of equal width. */
export function FigureRow({ figures, valueVariant = 'row' }: Props): ReactElement {
  return (
    <Row align="flex-start">
      {figures.map(({ label, value, color }) => (
        <Column key={label} accessible gap="xxs" align="center" isFlexible>
          <AppText variant="caption" color={colors.textSecondary}>
            {label}
          </AppText>
          <AppText variant={valueVariant} color={color} align="center">
            {value}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
