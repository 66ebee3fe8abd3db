import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, Chips, Field, Input} from '../../../components';
import {MAX_REASON_LENGTH} from '../../../constants/limits';
import {useIsNarrow} from '../../../hooks';
import {
  listPresetReasons,
  translateReason,
} from '../../../models/reason/preset-reasons';

/** The form's `shortReason`, which is required for as long as this card is mounted. */
export const ShortReasonCard = ({control}) => {
  const {t} = useTranslation();
  const isNarrow = useIsNarrow();
  const {field, fieldState} = useController({
    control,
    name: 'shortReason',
    shouldUnregister: true,
    defaultValue: '',
    rules: {
      validate: text =>
        Boolean(text?.trim()) || t('errors.short_reason_required'),
    },
  });
  const presets = listPresetReasons('shortDelivery');
  const reason = translateReason(field.value);
  const [isTyping, setIsTyping] = useState(
    Boolean(reason) && !presets.includes(reason),
  );
  const otherLabel = t('delivery.otherReason');

  const selectChip = label => {
    setIsTyping(label === otherLabel);
    field.onChange(label === otherLabel ? '' : label);
  };

  return (
    <Card title={t('delivery.whyShort')}>
      <Field error={fieldState.error?.message}>
        <Chips
          wrap={isNarrow}
          options={[...presets, otherLabel].map(label => ({
            value: label,
            label,
          }))}
          value={isTyping ? otherLabel : reason}
          onChange={selectChip}
        />
        {isTyping && (
          <Input
            autoFocus
            label={t('common.reason')}
            placeholder={t('common.reason')}
            value={field.value}
            onChangeText={field.onChange}
            hasError={fieldState.invalid}
            maxLength={MAX_REASON_LENGTH}
          />
        )}
      </Field>
    </Card>
  );
};
