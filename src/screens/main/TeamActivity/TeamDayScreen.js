import {addDays} from 'date-fns/addDays';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Column,
  EmptyState,
  Header,
  HeroCard,
  HeroFigure,
  IconButton,
  List,
  Notice,
  ResourceView,
  Row,
  Screen,
  Text,
  Touchable,
} from '../../../components';
import {useServices, useWorkspaceStore} from '../../../hooks';
import {TeamStore} from '../../../models/tracking/team-store';
import {radii, sizes, useColors} from '../../../theme';
import {formatWithPattern} from '../../../utils/dates';
import {formatDistance} from '../../../utils/distance';
import {formatNumber} from '../../../utils/format-number';
import {buildTimeline} from './timeline';
import {TimelineRow} from './TimelineRow';

const DateControl = ({date, today, onChange}) => {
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

const DayActivity = ({day, role, onRefresh}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const {MapView} = useServices();
  const entries = buildTimeline(day);
  if (entries.length + day.pings.length === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('team.noActivityTitle')}
        message={t('team.noActivityMessage')}
        onRefresh={onRefresh}
      />
    );
  }
  const stops = entries.filter(entry => entry.number);
  const pins = stops.map(({id, lat, lng, number, title, tone}) => ({
    id,
    lat,
    lng,
    title,
    label: number,
    color: colors[tone],
  }));
  const lastPositionPins = day.pings.slice(-1).map(({lat, lng}) => ({
    id: 'lastPosition',
    lat,
    lng,
    title: t('team.lastPosition'),
    color: colors.primary,
  }));
  const isSales = role === 'sales';
  return (
    <List
      isGrouped
      items={entries}
      renderItem={entry => <TimelineRow entry={entry} />}
      onRefresh={onRefresh}
      header={
        <Column>
          <HeroCard>
            <Row spread wrap>
              <HeroFigure
                label={isSales ? t('team.visits') : t('team.stops')}
                value={formatNumber(stops.length)}
              />
              <HeroFigure
                label={isSales ? t('team.flagged') : t('team.notDelivered')}
                value={formatNumber(stops.filter(stop => stop.badge).length)}
              />
              <HeroFigure
                label={t('team.travelled')}
                value={
                  day.pings.length > 0 ? formatDistance(day.distanceM) : '–'
                }
              />
            </Row>
          </HeroCard>
          {pins.length + day.pings.length > 0 && (
            <MapView
              accessibilityLabel={t('team.trail')}
              pins={[...lastPositionPins, ...pins]}
              line={day.pings}
              style={styles.map}
            />
          )}
          {entries.length === 0 && <Notice text={t('team.noStops')} />}
        </Column>
      }
    />
  );
};

/** One date of `route.params.member`, at first today. */
const TeamDayScreen = observer(({route}) => {
  const {t} = useTranslation();
  const team = useWorkspaceStore(TeamStore);
  const {membershipId, name, role} = route.params.member;
  // Holds `today` too, so that the control stays while another date loads.
  const [choice, setChoice] = useState(null);
  const resource = useMemo(
    () => team.createDay(membershipId, choice?.date),
    [team, membershipId, choice],
  );
  const today = choice?.today ?? resource.data?.today;

  return (
    <Screen header={<Header title={name} subtitle={t(`roles.${role}`)} />}>
      {today && (
        <DateControl
          date={choice?.date ?? today}
          today={today}
          onChange={date => setChoice({date, today})}
        />
      )}
      <ResourceView resource={resource}>
        {day => <DayActivity day={day} role={role} onRefresh={resource.load} />}
      </ResourceView>
    </Screen>
  );
});

const styles = StyleSheet.create({
  dateControl: {paddingHorizontal: 4},
  date: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  map: {height: 220, borderRadius: radii.card},
});

export default TeamDayScreen;
