import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MAX_REASON_LENGTH} from '../../constants/limits';
import {useServerForm} from '../../hooks';
import {Button} from '../Button/Button';
import {Chips} from '../Chips/Chips';
import {FormError} from '../Field/FormError';
import {Sheet} from '../Sheet/Sheet';
import {TextField} from '../TextField/TextField';

/** Asks for a reason, typed or chosen from `suggestions`; mount it to open it. */
export const ReasonSheet = ({
  title,
  suggestions,
  submitTitle,
  variant = 'danger',
  onSubmit,
  onClose,
}) => {
  const {t} = useTranslation();
  const form = useServerForm({reason: ''});
  const reason = useWatch({control: form.control, name: 'reason'});
  const submitReason = form.submitWith(async values => {
    await onSubmit(values.reason.trim());
    onClose();
  });

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <Chips
        wrap
        options={suggestions.map(text => ({value: text, label: text}))}
        value={reason}
        onChange={text => form.setValue('reason', text, {shouldValidate: true})}
      />
      <TextField
        control={form.control}
        name="reason"
        rules={{
          validate: text => text.trim() !== '' || t('common.reasonRequired'),
        }}
        label={t('common.reason')}
        placeholder={t('common.reasonHint')}
        maxLength={MAX_REASON_LENGTH}
        onSubmitEditing={submitReason}
      />
      <FormError control={form.control} />
      <Button variant={variant} title={submitTitle} onPress={submitReason} />
    </Sheet>
  );
};
