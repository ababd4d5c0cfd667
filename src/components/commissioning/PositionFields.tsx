import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useFixRequest } from '../../hooks/commissioning/useCommissioning';
import type { PositionFix } from '../../platform/locationAdapter';
import { formatNumber } from '../../utils/numbers';
import { Button } from '../controls/Button';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';
import { FieldMessage } from '../forms/FieldMessage';
import { FormTextField } from '../forms/FormTextField';
import { Column, Row } from '../layout/Flex';
import { LocationBanner } from '../nearby/LocationBanner';
import { type CommissioningValues, formatCoordinate } from './commissioningValues';

const MAX_PRECISE_ACCURACY_M = 100;

const COORDINATE_INPUT_PROPS = {
  // The iOS number pads have no minus sign.
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  autoCorrect: false,
} as const;

export function PositionFields(): ReactElement {
  const { values, setValues } = useFormikContext<CommissioningValues>();
  const fixRequest = useFixRequest();
  const { fix, failure } = fixRequest.data ?? {};
  const isFixShown =
    fix && values.lat === formatCoordinate(fix.lat) && values.lng === formatCoordinate(fix.lng);
  const accuracyM = isFixShown ? fix.accuracyM : null;

  function applyFix({ lat, lng }: PositionFix): void {
    const coordinates = { lat: formatCoordinate(lat), lng: formatCoordinate(lng) };
    void setValues((currentValues) => ({ ...currentValues, ...coordinates }));
  }

  function handleLocate(): void {
    fixRequest.mutate(undefined, { onSuccess: (result) => result.fix && applyFix(result.fix) });
  }

  return (
    <Card>
      <CardHeader
        icon="location"
        tone="teal"
        title="Position"
        subtitle={
          accuracyM === null
            ? 'Puts it on the map'
            : `Accurate to about ${formatNumber(accuracyM)} m`
        }
      />
      <Button
        label="Use my position"
        icon="locate"
        variant="secondary"
        isBusy={fixRequest.isPending}
        onPress={handleLocate}
      />
      {failure && (
        <LocationBanner
          failure={failure}
          alternative="type the coordinates"
          onRetry={handleLocate}
        />
      )}
      {accuracyM !== null && accuracyM > MAX_PRECISE_ACCURACY_M && (
        <FieldMessage
          tone="warning"
          message="This position is rough. Turn on precise location or try again outdoors."
        />
      )}
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <FormTextField
            name="lat"
            label="Latitude"
            hint="South is negative"
            {...COORDINATE_INPUT_PROPS}
          />
        </Column>
        <Column isFlexible>
          <FormTextField
            name="lng"
            label="Longitude"
            hint="West is negative"
            {...COORDINATE_INPUT_PROPS}
          />
        </Column>
      </Row>
    </Card>
  );
}
