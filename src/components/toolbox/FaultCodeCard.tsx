import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, tones } from '../../theme';
import type { FaultCode } from '../../types/api';
import { AppText } from '../display/AppText';
import { CatalogueCard } from './CatalogueCard';

type Props = { faultCode: FaultCode; onPress: () => void };

export function FaultCodeCard({ faultCode, onPress }: Props): ReactElement {
  const badge = (
    <View style={styles.badge}>
      <AppText variant="row" color={tones.error.text} align="center">
        {faultCode.code}
      </AppText>
    </View>
  );
  return (
    <CatalogueCard
      badge={badge}
      title={faultCode.title}
      summary={faultCode.cause}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.button,
    maxWidth: '35%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: tones.error.tint,
  },
});
