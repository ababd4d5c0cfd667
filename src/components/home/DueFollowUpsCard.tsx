import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useNow';
import { useOpenLink } from '../../hooks/useOpenLink';
import { colors, sizes, spacing, tones } from '../../theme';
import type { DueFollowUp } from '../../types/api';
import { describeDueDate } from '../../utils/deviceStatus';
import { formatCount } from '../../utils/numbers';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { LinkRow } from '../display/LinkRow';
import { RowGroup } from '../display/RowGroup';
import { Row } from '../layout/Flex';

type Props = {
  followUps: DueFollowUp[];
  /** The number of due follow-ups, including those beyond `followUps`. */
  totalCount: number;
};

function DueFollowUpRow({ followUp }: { followUp: DueFollowUp }): ReactElement {
  const navigation = useNavigation();
  const { dialPhone } = useOpenLink();
  const today = useToday();
  const { customerId, companyName, contactPhone, note, nextDate } = followUp;
  const dueColor = nextDate < today ? tones.error.text : tones.violet.text;

  return (
    <Row gap="md">
      <Touchable
        onPress={() => navigation.navigate('CustomerDetail', { customerId })}
        style={styles.summary}
      >
        <AppText variant="row" numberOfLines={1}>
          {companyName}
        </AppText>
        <AppText color={colors.textSecondary} numberOfLines={1}>
          <AppText variant="label" color={dueColor}>
            {describeDueDate(nextDate, today)}
          </AppText>
          {` · ${note}`}
        </AppText>
      </Touchable>
      {contactPhone !== null && (
        <IconButton
          icon="call"
          accessibilityLabel={`Call ${companyName}`}
          color={tones.success.text}
          backgroundColor={tones.success.tint}
          onPress={() => dialPhone(contactPhone)}
        />
      )}
    </Row>
  );
}

/** The customers to contact today. Renders nothing if there are none. */
export function DueFollowUpsCard({ followUps, totalCount }: Props): ReactElement | null {
  const navigation = useNavigation();
  if (totalCount === 0) return null;

  return (
    <RowGroup>
      <LinkRow
        icon="alarm"
        tone="violet"
        label={`${formatCount(totalCount, 'follow-up')} due`}
        value={totalCount > followUps.length ? 'See all' : undefined}
        onPress={() => navigation.navigate('CustomerList', { filter: 'follow_up_due' })}
      />
      {followUps.map((followUp) => (
        <DueFollowUpRow key={followUp.id} followUp={followUp} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, minHeight: sizes.touchTarget, gap: spacing.xxs },
});
