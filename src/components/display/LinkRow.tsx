import type { ReactElement } from 'react';
import { colors } from '../../theme';
import type { Presentation } from '../../types/presentation';
import { Touchable } from '../controls/Touchable';
import { Row } from '../layout/Flex';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';

type Props = Presentation & { value?: string; onPress: () => void };

export function LinkRow({ icon, tone, label, value, onPress }: Props): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <Row gap="md">
        <IconBadge icon={icon} tone={tone} />
        <Row isFlexible isSpread isWrapping>
          <AppText variant="row">{label}</AppText>
          {Boolean(value) && <AppText color={colors.textSecondary}>{value}</AppText>}
        </Row>
        <Icon name="chevron-forward" size="small" color={colors.textSecondary} />
      </Row>
    </Touchable>
  );
}
