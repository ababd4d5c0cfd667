import type { ReactElement } from 'react';
import { Form } from '../../components/forms/Form';
import { FormBody } from '../../components/forms/FormBody';
import { FormTextField } from '../../components/forms/FormTextField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import type { TextFieldProps } from '../../components/forms/TextField';
import { BottomBar } from '../../components/layout/BottomBar';
import { Column, Row } from '../../components/layout/Flex';
import { HeaderBar } from '../../components/layout/HeaderBar';
import { Screen } from '../../components/layout/Screen';
import { SavingsResult } from '../../components/toolbox/SavingsResult';
import { usePlatform } from '../../context/RuntimeContext';
import {
  calculateSavings,
  describeSavings,
  type SavingsFormValues,
  savingsSchema,
} from '../../utils/savings';

const EMPTY_VALUES: SavingsFormValues = {
  oldPowerKw: '',
  newPowerKw: '',
  annualHours: '',
  tariffPerKwh: '',
};

function NumberField(props: TextFieldProps & { name: keyof SavingsFormValues }): ReactElement {
  return (
    <Column isFlexible>
      <FormTextField keyboardType="decimal-pad" {...props} />
    </Column>
  );
}

export function SavingsCalculatorScreen(): ReactElement {
  const { links } = usePlatform();

  async function handleShare(values: SavingsFormValues): Promise<void> {
    const savings = calculateSavings(values);
    if (savings) await links.shareText(describeSavings(savings));
  }

  // The inline title and two fields a row leave room for the result above the keyboard.
  return (
    <Screen>
      <HeaderBar title="Savings calculator" />
      <Form initialValues={EMPTY_VALUES} schema={savingsSchema} onSubmit={handleShare}>
        <FormBody>
          <Row gap="md" align="flex-start">
            <NumberField name="oldPowerKw" label="Old power" unit="kW" />
            <NumberField name="newPowerKw" label="New power" unit="kW" />
          </Row>
          <Row gap="md" align="flex-start">
            <NumberField name="annualHours" label="Hours per year" unit="h" />
            <NumberField name="tariffPerKwh" label="Price per kWh" returnKeyType="done" />
          </Row>
          <SavingsResult />
        </FormBody>
        <BottomBar>
          <SubmitButton label="Share result" icon="share-outline" />
        </BottomBar>
      </Form>
    </Screen>
  );
}
