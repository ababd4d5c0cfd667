import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../theme';
import type { Presentation } from '../../types/presentation';
import { AppText } from '../display/AppText';
import { Banner } from '../display/Banner';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';
import { Row } from '../layout/Flex';
import { ScrollBody } from '../layout/ScrollBody';

type AdviceCardProps = Presentation & { items: string[]; isNumbered?: boolean };

type Props = {
  causes: string[];
  stepsTitle: string;
  steps: string[];
  onRefresh: () => Promise<unknown>;
};

function AdviceCard({
  label,
  icon,
  tone,
  items,
  isNumbered = false,
}: AdviceCardProps): ReactElement {
  const { tint, text } = tones[tone];
  return (
    <Card>
      <CardHeader
        title={label}
        icon={icon}
        tone={tone}
        subtitle={items.length === 0 ? "Not recorded. See the machine's manual." : undefined}
      />
      {items.map((item, index) => (
        <Row key={index} gap="md" align="flex-start" accessible>
          {items.length > 1 && (
            <View style={[styles.marker, isNumbered && { backgroundColor: tint }]}>
              <AppText variant="label" color={text}>
                {isNumbered ? index + 1 : '•'}
              </AppText>
            </View>
          )}
          <AppText variant="bodyLarge">{item}</AppText>
        </Row>
      ))}
    </Card>
  );
}

/** The body of a fault's detail screen: its causes, then the steps to take. */
export function FaultAdvice({ causes, stepsTitle, steps, onRefresh }: Props): ReactElement {
  return (
    <ScrollBody onRefresh={onRefresh}>
      <AdviceCard
        label={causes.length > 1 ? 'Likely causes' : 'Likely cause'}
        icon="search"
        tone="orange"
        items={causes}
      />
      <Banner
        icon="warning"
        tone="warning"
        title="Before opening the machine"
        message="Lock out the supply, release all pressure and let hot parts cool."
      />
      <AdviceCard label={stepsTitle} icon="construct" tone="info" items={steps} isNumbered />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: spacing.xxl,
    minHeight: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
