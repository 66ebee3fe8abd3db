import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, Sheet, TextField} from '../../../components';

/** Moves the stop at `index` to a typed position, or removes it; mount it to open it. */
export const StopSheet = ({
  name,
  index,
  stopCount,
  onMove,
  onRemove,
  onClose,
}) => {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm({
    defaultValues: {position: String(index + 1)},
  });
  const rangeText = t('salesRoutes.positionRange', {max: stopCount});
  const isInRange = text =>
    /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= stopCount;
  const moveStop = handleSubmit(({position}) => {
    onClose();
    onMove(Number(position) - 1);
  });
  const removeStop = () => {
    onClose();
    onRemove();
  };

  return (
    <Sheet isOpen title={name} onClose={onClose}>
      <TextField
        control={control}
        name="position"
        rules={{validate: text => isInRange(text) || rangeText}}
        label={t('salesRoutes.position')}
        hint={rangeText}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={moveStop}
      />
      <Button title={t('salesRoutes.move')} onPress={moveStop} />
      <Button
        variant="danger"
        title={t('salesRoutes.removeStop')}
        onPress={removeStop}
      />
    </Sheet>
  );
};
