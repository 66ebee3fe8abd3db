import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Card,
  Column,
  EmptyState,
  HeroCard,
  HeroFigure,
  List,
  Notice,
  Row,
  SkeletonBar,
  SkeletonGroup,
} from '../../../components';
import {useServices} from '../../../hooks';
import {radii, useColors} from '../../../theme';
import {formatDistance} from '../../../utils/distance';
import {formatNumber} from '../../../utils/format-number';
import {buildTimeline} from './timeline';
import {TimelineRow} from './TimelineRow';

const MAP_HEIGHT = 220;

export const DayActivitySkeleton = () => (
  <SkeletonGroup>
    <SkeletonBar height={76} />
    <SkeletonBar height={MAP_HEIGHT} />
    <Card>
      <SkeletonBar width="45%" />
      <SkeletonBar width="70%" />
    </Card>
  </SkeletonGroup>
);

/** The figures, trail and timeline of one `day` of a member with `role`. */
export const DayActivity = ({day, role, onRefresh}) => {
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

const styles = StyleSheet.create({
  map: {height: MAP_HEIGHT, borderRadius: radii.card},
});
