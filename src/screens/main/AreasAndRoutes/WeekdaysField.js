import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip, Field, Row} from '../../../components';
import {WEEKDAYS, formatWeekday} from '../../../models/route/weekdays';

export const WeekdaysField = ({control}) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({
    control,
    name: 'weekdays',
    rules: {
      validate: weekdays => weekdays.length > 0 || t('errors.no_weekdays'),
    },
  });
  const toggleWeekday = weekday =>
    field.onChange(
      field.value.includes(weekday)
        ? field.value.filter(other => other !== weekday)
        : [...field.value, weekday],
    );

  return (
    <Field label={t('salesRoutes.weekdays')} error={fieldState.error?.message}>
      <Row wrap style={styles.chips}>
        {WEEKDAYS.map(weekday => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            isSelected={field.value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </Field>
  );
};

const styles = StyleSheet.create({chips: {rowGap: 0}});
