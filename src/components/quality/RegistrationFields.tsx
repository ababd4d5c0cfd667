import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useKnownDevices } from '../../hooks/quality/useKnownDevices';
import type { Option } from '../../utils/options';
import { foldText } from '../../utils/text';
import { FilterChips } from '../controls/FilterChips';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';
import { Field } from '../forms/Field';
import { FieldMessage } from '../forms/FieldMessage';
import { FormTextField } from '../forms/FormTextField';
import { Column } from '../layout/Flex';
import { MAX_SERIAL_NO_LENGTH } from '../scanner/SerialEntrySheet';
import { getSeries, type RegistrationValues, type Series } from './registrationValues';

const MAX_MODEL_LENGTH = 80;

const SERIES_OPTIONS: Option<Series>[] = [
  { value: 'new', label: 'New series' },
  { value: 'standard', label: 'Standard' },
];

type Props = { isScanned: boolean };

export function RegistrationFields({ isScanned }: Props): ReactElement {
  const { values, errors, touched, setValues } = useFormikContext<RegistrationValues>();
  const { models, findModel, findDeviceOfModel } = useKnownDevices();
  const knownModel = findModel(values.model);
  const suggestedModels = knownModel
    ? models
    : models.filter((model) => foldText(model).includes(foldText(values.model)));
  const isNewModel = !knownModel && values.model.trim() !== '';

  function handleModelChange(model = ''): void {
    const device = findDeviceOfModel(model);
    void setValues({ ...values, model, series: device ? getSeries(device) : values.series });
  }

  return (
    <>
      {isScanned ? (
        <Card>
          <CardHeader icon="qr-code" tone="violet" title="Scanned code" subtitle={values.qrCode} />
          {errors.qrCode !== undefined && <FieldMessage tone="error" message={errors.qrCode} />}
        </Card>
      ) : (
        <FormTextField
          name="qrCode"
          label="QR code text"
          hint="Exactly what the label holds. Scanning the label fills this in."
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <FormTextField
        name="serialNo"
        label="Serial number"
        hint="As printed on the nameplate."
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_SERIAL_NO_LENGTH}
      />
      <Column>
        <FormTextField
          name="model"
          label="Model"
          warning={isNewModel ? "This model isn't in the list, so it will be added." : undefined}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_MODEL_LENGTH}
        />
        {suggestedModels.length > 0 && (
          <FilterChips
            accessibilityLabel="Suggestions"
            options={suggestedModels.map((model) => ({ value: model, label: model }))}
            value={knownModel}
            onChange={handleModelChange}
          />
        )}
      </Column>
      <Field
        name="series"
        label="Series"
        hint="A new-series machine has an inverter, which joins its checklist."
        error={touched.series ? errors.series : undefined}
      >
        <SegmentedControl
          accessibilityLabel="Series"
          options={SERIES_OPTIONS}
          value={values.series || undefined}
          onChange={(series) => void setValues({ ...values, series })}
        />
      </Field>
    </>
  );
}
