import i18next from 'i18next';
import {translateReason} from '../../../models/reason/preset-reasons';
import {describeDistance, describeOutcome} from '../../../models/visit/visit';

const describeVisit = visit => ({
  id: visit.id,
  at: visit.checkInAt,
  endedAt: visit.autoClosed ? null : visit.checkOutAt,
  lat: visit.checkInLat,
  lng: visit.checkInLng,
  title: visit.retailerName,
  details: [describeOutcome(visit), describeDistance(visit)],
  photoUrl: visit.photoUrl,
  tone: visit.compliant ? 'success' : 'danger',
  badge: visit.compliant ? null : i18next.t('team.flagged'),
});

const describeDelivery = delivery => {
  const hasFailed = delivery.status === 'failed';
  return {
    id: delivery.id,
    at: delivery.statusChangedAt,
    lat: delivery.lat,
    lng: delivery.lng,
    title: delivery.retailerName,
    details: [
      delivery.orderNumber,
      translateReason(delivery.failureReason ?? delivery.shortReason),
    ],
    photoUrl: delivery.photoUrl,
    tone: hasFailed ? 'danger' : 'success',
    badge: hasFailed ? i18next.t('team.notDelivered') : null,
  };
};

const describeSkip = skip => ({
  id: skip.id,
  at: skip.skippedAt,
  icon: 'debug-step-over',
  title: skip.retailerName,
  details: [translateReason(skip.reason)],
  tone: 'warning',
  badge: i18next.t('stopStatus.skipped'),
});

const describeWorkday = ({id, startedAt, endedAt, autoClosed}) => {
  const buildEntry = (icon, at, title) => ({
    id: id + icon,
    at,
    icon,
    title,
    details: [],
    tone: 'muted',
  });
  const start = buildEntry('play', startedAt, i18next.t('fieldSync.workday'));
  const endTitle = autoClosed
    ? i18next.t('team.autoEnded')
    : i18next.t('fieldSync.workdayEnd');
  return endedAt ? [start, buildEntry('stop', endedAt, endTitle)] : [start];
};

const compareByTime = (a, b) => new Date(a.at) - new Date(b.at);

/** Lists a day's entries in order. Visits and deliveries have a `number`, the others an `icon`. */
export const buildTimeline = ({visits, deliveries, skips, workdays}) => {
  const stops = [
    ...visits.map(describeVisit),
    ...deliveries.map(describeDelivery),
  ]
    .sort(compareByTime)
    .map((stop, index) => ({...stop, number: String(index + 1)}));
  return [
    ...workdays.flatMap(describeWorkday),
    ...stops,
    ...skips.map(describeSkip),
  ].sort(compareByTime);
};
