import type { ReactElement } from 'react';
import { tones } from '../../theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Flex';

type Props = { tone: 'error' | 'warning'; message: string };

export function FieldMessage({ tone, message }: Props): ReactElement {
  const color = tones[tone].text;
  return (
    <Row gap="xs" accessible role="alert" aria-live="polite">
      <Icon name={tone === 'error' ? 'alert-circle' : 'warning'} size="small" color={color} />
      <AppText color={color}>{message}</AppText>
    </Row>
  );
}
