import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from '../../hooks';
import {PERIOD_PRESETS, resolveDates} from '../../models/report/period';
import {getLocalDate} from '../../utils/dates';
import {Button} from '../Button/Button';
import {DateField} from '../DateField/DateField';
import {Segments} from '../Segments/Segments';
import {Sheet} from '../Sheet/Sheet';

const CUSTOM = 'custom';
const EARLIEST_DATE = '2000-01-01';

const RangeSheet = ({period, onApply, onClose}) => {
  const {t} = useTranslation();
  // A distributor has no time zone of its own, so the phone's applies.
  const today = getLocalDate(useWorkspace().membership.timeZone ?? undefined);
  const {control, handleSubmit} = useForm({
    defaultValues: resolveDates(period, today),
  });
  const validateEnd = (to, {from}) =>
    to >= from || t('errors.end_before_start');
  return (
    <Sheet isOpen title={t('period.customTitle')} onClose={onClose}>
      <DateField
        control={control}
        name="from"
        label={t('period.from')}
        min={EARLIEST_DATE}
        rules={{deps: 'to'}}
      />
      <DateField
        control={control}
        name="to"
        label={t('period.to')}
        min={EARLIEST_DATE}
        rules={{validate: validateEnd}}
      />
      <Button title={t('period.apply')} onPress={handleSubmit(onApply)} />
    </Sheet>
  );
};

/** Chooses a period, as models/report/period.js defines it. */
export const PeriodControl = ({
  period,
  onChange,
  presets = PERIOD_PRESETS,
  hasCustomRange = true,
}) => {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const values = hasCustomRange ? [...presets, CUSTOM] : presets;
  const applyRange = range => {
    setIsSheetOpen(false);
    onChange(range);
  };

  return (
    <>
      <Segments
        options={values.map(value => ({value, label: t(`period.${value}`)}))}
        value={period.period ?? CUSTOM}
        onChange={value =>
          value === CUSTOM ? setIsSheetOpen(true) : onChange({period: value})
        }
      />
      {isSheetOpen && (
        <RangeSheet
          period={period}
          onApply={applyRange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
