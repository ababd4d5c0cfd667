import type { ReactElement, ReactNode } from 'react';
import { colors } from '../../theme';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { Icon } from '../display/Icon';
import { Column, Row } from '../layout/Flex';

type Props = {
  badge: ReactNode;
  title: string;
  summary: string;
  /** A status chip below the summary. */
  chip?: ReactNode;
  onPress: () => void;
};

/** A row of the fault-code, common-fault and manual lists. */
export function CatalogueCard({ badge, title, summary, chip, onPress }: Props): ReactElement {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        {badge}
        <Column gap={chip ? 'xs' : 'xxs'} isFlexible>
          <AppText variant="row" numberOfLines={3}>
            {title}
          </AppText>
          {summary !== '' && (
            <AppText color={colors.textSecondary} numberOfLines={2}>
              {summary}
            </AppText>
          )}
          {chip && <Row>{chip}</Row>}
        </Column>
        <Icon name="chevron-forward" size="small" color={colors.textSecondary} />
      </Row>
    </Card>
  );
}
