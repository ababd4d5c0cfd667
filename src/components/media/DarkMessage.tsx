import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import type { IconName } from '../../types/presentation';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Column } from '../layout/Flex';

type Props = { icon: IconName; message: string; onRetry?: () => void };

/** Fills a DarkModal whose content failed. */
export function DarkMessage({ icon, message, onRetry }: Props): ReactElement {
  return (
    <Column gap="lg" align="center" isFlexible style={styles.content}>
      <Icon name={icon} size="illustration" color={colors.textInverseSecondary} />
      <AppText variant="bodyLarge" color={colors.textInverse} align="center">
        {message}
      </AppText>
      {onRetry && <Button label="Retry" icon="refresh" variant="secondary" onPress={onRetry} />}
    </Column>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center', padding: spacing.xxxl } });
