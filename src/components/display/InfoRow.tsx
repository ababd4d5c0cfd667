import type { ReactElement } from 'react';
import { colors, type Tone } from '../../theme';
import type { IconName } from '../../types/presentation';
import { Touchable } from '../controls/Touchable';
import { Column, Row } from '../layout/Flex';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

type Props = { icon: IconName; tone?: Tone; label: string; value: string; onPress?: () => void };

export function InfoRow({ icon, tone = 'info', label, value, onPress }: Props): ReactElement {
  const content = (
    <Row gap="md">
      <IconBadge icon={icon} tone={tone} />
      <Column gap="xxs" isFlexible>
        <AppText variant="caption" color={colors.textSecondary}>
          {label}
        </AppText>
        <AppText variant="bodyLarge" color={onPress ? colors.primary : colors.text}>
          {value}
        </AppText>
      </Column>
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
