import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReportForm } from '../../hooks/reports/useReportForm';
import type { ReportSection } from '../../types/api';
import { Button } from '../controls/Button';
import { Card } from '../display/Card';
import { createFieldRegistry, FieldRegistryContext } from '../forms/fieldRegistry';
import { FormBody } from '../forms/FormBody';
import { BottomBar } from '../layout/BottomBar';
import { Column, Row } from '../layout/Flex';
import { ItemField } from './ItemField';
import { StepTitle } from './StepTitle';

type Props = { section: ReportSection; stepIndex: number };

/** One step of the form. Next never blocks, because items are measured in any order. */
export function SectionStep({ section, stepIndex }: Props): ReactElement {
  const sections = useReportForm((state) => state.template.sections);
  const targetKey = useReportForm((state) => state.targetKey);
  const openStep = useReportForm((state) => state.openStep);
  const [registry] = useState(createFieldRegistry);
  const hasLayoutRef = useRef(false);

  function handleLayout(): void {
    if (targetKey !== null && !hasLayoutRef.current) registry.revealFirstField([targetKey]);
    hasLayoutRef.current = true;
  }

  return (
    <FieldRegistryContext value={registry}>
      <FormBody>
        <StepTitle title={section.title} detail={`Step ${stepIndex + 1} of ${sections.length}`} />
        <Card>
          <Column gap="xl" onLayout={handleLayout}>
            {section.items.map((item) => (
              <ItemField key={item.key} item={item} />
            ))}
          </Column>
        </Card>
      </FormBody>
      <BottomBar>
        {targetKey === null ? (
          <Row>
            {stepIndex > 0 && (
              <View style={styles.backButton}>
                <Button label="Back" variant="secondary" onPress={() => openStep(stepIndex - 1)} />
              </View>
            )}
            <View style={styles.nextButton}>
              <Button
                label={`Next: ${sections[stepIndex + 1]?.shortTitle ?? 'Review'}`}
                trailingIcon="arrow-forward"
                onPress={() => openStep(stepIndex + 1)}
              />
            </View>
          </Row>
        ) : (
          <Button
            label="Back to review"
            icon="checkmark"
            onPress={() => openStep(sections.length)}
          />
        )}
      </BottomBar>
    </FieldRegistryContext>
  );
}

// Unlike a ButtonRow these never stack, which would leave little room above the keyboard.
const styles = StyleSheet.create({
  backButton: { flexGrow: 1 },
  nextButton: { flexGrow: 1, flexShrink: 1 },
});
