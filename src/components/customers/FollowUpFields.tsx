import { useFormikContext } from 'formik';
import moment from 'moment';
import type { ReactElement } from 'react';
import { useToday } from '../../hooks/useNow';
import type { FollowUpValues } from '../../stores/followUpDraftStore';
import { formatIsoDate } from '../../utils/dates';
import { FilterChips } from '../controls/FilterChips';
import { Card } from '../display/Card';
import { FormDateField } from '../forms/FormDateField';
import { FormTextField } from '../forms/FormTextField';

const NEXT_DATE_SHORTCUTS = [
  { label: 'Tomorrow', duration: { days: 1 } },
  { label: 'In a week', duration: { weeks: 1 } },
  { label: 'In a month', duration: { months: 1 } },
];

export function FollowUpFields(): ReactElement {
  const today = useToday();
  const { values, setFieldValue } = useFormikContext<FollowUpValues>();
  const shortcutOptions = NEXT_DATE_SHORTCUTS.map(({ label, duration }) => ({
    label,
    value: formatIsoDate(moment(today).add(duration).toDate()),
  }));

  return (
    <>
      <Card>
        <FormTextField
          name="note"
          label="Note"
          placeholder="Who you spoke to, and what you agreed"
          multiline
        />
        <FormDateField name="date" label="Date" maximumDate={today} />
      </Card>
      <Card>
        <FormDateField
          name="nextDate"
          label="Next action date"
          hint="Optional. Home reminds you from this day."
          minimumDate={values.date}
          isOptional
        />
        <FilterChips
          accessibilityLabel="Next action shortcuts"
          options={shortcutOptions}
          value={values.nextDate}
          onChange={(date) => void setFieldValue('nextDate', date)}
        />
      </Card>
    </>
  );
}
