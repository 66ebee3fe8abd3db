import {useImperativeHandle, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, Chips, Field, Input} from '../../../components';
import {MAX_REASON_LENGTH} from '../../../constants/limits';
import {useIsNarrow} from '../../../hooks';

/**
 * The form's `shortReason`, which is required for as long as this card is mounted. Chips take no
 * focus, so a failed validation calls `onReveal` to scroll the card into view.
 */
export const ShortReasonCard = ({control, onReveal}) => {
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
  useImperativeHandle(field.ref, () => ({focus: onReveal}), [onReveal]);
  const [isTyping, setIsTyping] = useState(false);
  const other = t('delivery.otherReason');
  const reasons = [...t('delivery.shortReasons', {returnObjects: true}), other];

  const choose = reason => {
    setIsTyping(reason === other);
    field.onChange(reason === other ? '' : reason);
  };

  return (
    <Card title={t('delivery.whyShort')}>
      <Field error={fieldState.error?.message}>
        <Chips
          wrap={isNarrow}
          options={reasons.map(reason => ({value: reason, label: reason}))}
          value={isTyping ? other : field.value}
          onChange={choose}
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
