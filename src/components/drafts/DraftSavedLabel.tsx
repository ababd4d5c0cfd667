import type { ReactElement } from 'react';
import { colors, tones } from '../../theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Flex';

export function DraftSavedLabel(): ReactElement {
  return (
    <Row gap="xs">
      <Icon name="checkmark-circle" size="chip" color={tones.success.solid} />
      <AppText variant="caption" color={colors.textSecondary}>
        Draft saved
      </AppText>
    </Row>
  );
}
