import type { ReactElement, ReactNode } from 'react';
import { colors, type TextVariant, type Tone } from '../../theme';
import type { IconName } from '../../types/presentation';
import { Column, Row } from '../layout/Flex';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

type Props = {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** A chip or a time. It moves below the title when both do not fit on one line. */
  accessory?: ReactNode;
};

export function CardHeader({
  title,
  titleVariant = 'row',
  subtitle,
  icon,
  tone = 'info',
  accessory,
}: Props): ReactElement {
  return (
    <Row gap="md">
      {icon && <IconBadge icon={icon} tone={tone} />}
      <Column gap="xxs" isFlexible>
        <Row isSpread isWrapping>
          <AppText variant={titleVariant} numberOfLines={2}>
            {title}
          </AppText>
          {accessory}
        </Row>
        {Boolean(subtitle) && (
          <AppText color={colors.textSecondary} numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </Column>
    </Row>
  );
}
