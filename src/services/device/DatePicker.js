import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';

// parseISO gives local midnight. `new Date` gives UTC, which is the previous day at a negative offset.
const parseDates = ({value, min, max}) => ({
  value: parseISO(value),
  minimumDate: min ? parseISO(min) : undefined,
  maximumDate: max ? parseISO(max) : undefined,
});
const formatDate = date => formatISO(date, {representation: 'date'});

// The library's Android component resets the open dialog whenever a callback prop changes.
const DialogDatePicker = ({onChange, onClose, ...dates}) => {
  const handleClose = useEffectEvent(() => onClose());
  const handleChange = useEffectEvent((_event, date) => {
    onChange(formatDate(date));
    onClose();
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...parseDates(dates),
      mode: 'date',
      onValueChange: handleChange,
      onDismiss: handleClose,
      onError: handleClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
};

const InlineDatePicker = ({onChange, locale, accessibilityLabel, ...dates}) => (
  <DateTimePicker
    {...parseDates(dates)}
    mode="date"
    display="inline"
    locale={locale}
    accessibilityLabel={accessibilityLabel}
    onValueChange={(_event, date) => onChange(formatDate(date))}
  />
);

/**
 * Mounted while the user chooses a date. `value`, `min`, `max` and the argument of `onChange`
 * are ISO dates. Android opens a dialog and then calls `onClose`; iOS draws a calendar in place.
 */
export const DatePicker = Platform.select({
  android: DialogDatePicker,
  ios: InlineDatePicker,
});
