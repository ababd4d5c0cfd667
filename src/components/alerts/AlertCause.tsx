import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAlertFault } from '../../hooks/alerts/useAlertTitle';
import { colors, sizes } from '../../theme';
import type { Alert } from '../../types/api';
import { CONTROLLER_CAUSE, getAlertCauseParts } from '../../utils/alertCause';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';

const NO_BREAK_SPACE = '\u00A0';

type Props = { alert: Alert };

/** The measured value and its limit, or the link to a known fault code. */
export function AlertCause({ alert }: Props): ReactElement {
  const navigation = useNavigation();
  const fault = useAlertFault(alert);
  const { finding, limit } = getAlertCauseParts(alert);

  if (fault) {
    return (
      <Touchable
        onPress={() => navigation.navigate('FaultCodeDetail', { code: fault.code })}
        style={styles.link}
      >
        <AppText variant="label" color={colors.primary}>
          Cause and remedy
        </AppText>
      </Touchable>
    );
  }
  if (finding === '') return <AppText color={colors.textSecondary}>{CONTROLLER_CAUSE}</AppText>;
  return (
    <AppText color={colors.textSecondary}>
      <AppText variant="label">{finding}</AppText>
      {limit !== '' && ` · ${limit.replace(/ /g, NO_BREAK_SPACE)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, flexShrink: 1, justifyContent: 'center' },
});
