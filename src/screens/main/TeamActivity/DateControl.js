import {addDays} from 'date-fns/addDays';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Column,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
} from '../../../components';
import {useServices} from '../../../hooks';
import {createStyles, radii, shadows, sizes, spacing} from '../../../theme';
import {formatWithPattern} from '../../../utils/dates';

/** Steps through the days up to `today`, or picks one from a calendar. */
export const DateControl = ({date, today, onChange}) => {
  const {t, i18n} = useTranslation();
  const styles = useStyles();
  const {DatePicker} = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const shiftDate = dayCount =>
    onChange(
      formatISO(addDays(parseISO(date), dayCount), {representation: 'date'}),
    );
  return (
    <Column gap={0} style={styles.dateControl}>
      <Row spread style={styles.bar}>
        <IconButton
          icon="chevron-left"
          label={t('team.previousDay')}
          onPress={() => shiftDate(-1)}
        />
        <Touchable
          accessibilityHint={t('team.chooseDate')}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          style={styles.date}>
          <Icon name="calendar-outline" size={18} color="primary" />
          <Text variant="rowTitle" color="primary">
            {date === today
              ? t('time.today')
              : formatWithPattern(date, 'EEE, d MMM')}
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

const useStyles = createStyles(colors => ({
  dateControl: {
    paddingHorizontal: spacing.screen,
    paddingTop: 4,
    paddingBottom: spacing.inner,
  },
  bar: {
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  date: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
}));
