import {addDays} from 'date-fns/addDays';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column, IconButton, Row, Text, Touchable} from '../../../components';
import {useServices} from '../../../hooks';
import {sizes} from '../../../theme';
import {formatWithPattern} from '../../../utils/dates';

/** Steps through the days up to `today`, or picks one from a calendar. */
export const DateControl = ({date, today, onChange}) => {
  const {t, i18n} = useTranslation();
  const {DatePicker} = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const shiftDate = dayCount =>
    onChange(
      formatISO(addDays(parseISO(date), dayCount), {representation: 'date'}),
    );
  return (
    <Column gap={0} style={styles.dateControl}>
      <Row spread>
        <IconButton
          icon="chevron-left"
          label={t('team.previousDay')}
          onPress={() => shiftDate(-1)}
        />
        <Touchable
          accessibilityHint={t('team.chooseDate')}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          style={styles.date}>
          <Text variant="rowTitle" color="primary">
            {date === today
              ? t('time.today')
              : formatWithPattern(date, 'EEEE, d MMM')}
          </Text>
        </Touchable>
        <IconButton
          icon="chevron-right"
          label={t('team.nextDay')}
          disabled={date >= today}
          onPress={() => shiftDate(1)}
        />
      </Row>
      {isPickerOpen && (
        <DatePicker
          accessibilityLabel={t('team.chooseDate')}
          locale={i18n.language}
          value={date}
          max={today}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  dateControl: {paddingHorizontal: 4},
  date: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
