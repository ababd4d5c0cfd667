import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { BottomSheet } from '../../components/layout/BottomSheet';
import { colors } from '../../theme';
import { formatIsoDate } from '../../utils/dates';
import type { DatePickerProps } from '../datePicker';

function getDateBounds({ minimumDate, maximumDate }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? moment(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? moment(maximumDate).endOf('day').toDate() : undefined,
  };
}

function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: moment(props.initialDate).toDate(),
      ...getDateBounds(props),
      onValueChange: (_event, date) => props.onSelect(formatIsoDate(date)),
      onDismiss: props.onCancel,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const [date, setDate] = useState(() => moment(props.initialDate).toDate());
  return (
    <BottomSheet title={props.title} onClose={props.onCancel}>
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="light"
        accentColor={colors.primary}
        style={styles.calendar}
        value={date}
        {...getDateBounds(props)}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
      <Button label="Done" onPress={() => props.onSelect(formatIsoDate(date))} />
    </BottomSheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

// The calendar sets its own width, so it does not stretch.
const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
