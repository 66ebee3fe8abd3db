import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Field, FieldButton} from '../Field/Field';
import {SelectSheet} from '../SelectSheet/SelectSheet';

const MAX_SHOWN_NAME_COUNT = 2;

/** A form field that holds the chosen record or records. Other props go to SelectSheet. */
export const SelectField = ({
  control,
  name,
  rules,
  label,
  hint,
  placeholder,
  ...props
}) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name, rules});
  const [isOpen, setIsOpen] = useState(false);
  const records = [field.value ?? []].flat();
  const text =
    records.length > MAX_SHOWN_NAME_COUNT
      ? t('common.selectedCount', {count: records.length})
      : records.map(record => record.name).join(', ');

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <FieldButton
        label={label}
        text={text}
        placeholder={placeholder ?? t('common.choose')}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={label}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
          {...props}
        />
      )}
    </Field>
  );
};
