import {formatISO} from 'date-fns/formatISO';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../hooks';
import {formatWithPattern} from '../../utils/dates';
import {Field, FieldButton} from '../Field/Field';

/** A form field whose value is a YYYY-MM-DD date. */
export const DateField = ({control, name, rules, label, min, max}) => {
  const {i18n} = useTranslation();
  const {DatePicker} = useServices();
  const {field, fieldState} = useController({control, name, rules});
  const [isOpen, setIsOpen] = useState(false);

  const togglePicker = () => {
    // iOS reports no tap on the day that is already selected, so an empty field starts at today.
    if (!field.value) {
      field.onChange(formatISO(new Date(), {representation: 'date'}));
    }
    setIsOpen(!isOpen);
  };

  return (
    <Field label={label} error={fieldState.error?.message}>
      <FieldButton
        icon="calendar-outline"
        label={label}
        text={field.value && formatWithPattern(field.value, 'd MMM yyyy')}
        isFocused={isOpen}
        hasError={fieldState.invalid}
        onPress={togglePicker}
      />
      {isOpen && (
        <DatePicker
          accessibilityLabel={label}
          locale={i18n.language}
          value={field.value}
          min={min}
          max={max}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
};
