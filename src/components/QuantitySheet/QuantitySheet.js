import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MAX_QTY} from '../../constants/limits';
import {spacing} from '../../theme';
import {formatNumber} from '../../utils/format-number';
import {Button} from '../Button/Button';
import {Sheet} from '../Sheet/Sheet';
import {Row} from '../Stack/Stack';
import {TextField} from '../TextField/TextField';

/** Types a quantity; mount it to open it. `packSize` adds "+1 case", and `onRemove` a button. */
export const QuantitySheet = ({
  name,
  value,
  min = 1,
  max = MAX_QTY,
  packSize = 1,
  onChange,
  onRemove,
  onClose,
}) => {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {qty: String(value)}});

  const validateQty = text =>
    (/^\d+$/.test(text.trim()) && Number(text) >= min && Number(text) <= max) ||
    t('quantity.range', {min, max: formatNumber(max)});
  const addCase = () =>
    form.setValue(
      'qty',
      String((Number(form.getValues('qty')) || 0) + packSize),
      {shouldValidate: true},
    );
  const submit = form.handleSubmit(({qty}) => {
    onChange(Number(qty));
    onClose();
  });
  const remove = () => {
    onRemove();
    onClose();
  };

  return (
    <Sheet isOpen title={name} onClose={onClose}>
      <TextField
        control={form.control}
        name="qty"
        rules={{validate: validateQty}}
        label={t('quantity.label')}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submit}
      />
      {packSize > 1 && (
        <Button
          compact
          variant="secondary"
          title={t('quantity.addCase', {packSize})}
          onPress={addCase}
        />
      )}
      <Row gap={spacing.gap}>
        {onRemove && (
          <Button
            variant="danger"
            title={t('common.remove')}
            onPress={remove}
          />
        )}
        <Button grow title={t('common.done')} onPress={submit} />
      </Row>
    </Sheet>
  );
};
