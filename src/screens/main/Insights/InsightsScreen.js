import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  Header,
  Icon,
  ListRow,
  PagedListView,
  PeriodControl,
  Screen,
  Skeleton,
  Text,
  Toolbar,
} from '../../../components';
import {useWorkspace, useWorkspaceStore} from '../../../hooks';
import {InsightStore} from '../../../models/insight/insight-store';
import {DEFAULT_PERIOD, resolveDates} from '../../../models/report/period';
import {formatDateTime, getLocalDate} from '../../../utils/dates';
import {formatDateRange} from '../../../utils/format-figures';
import {formatNumber} from '../../../utils/format-number';
import {showErrorToast} from '../../../utils/toasts';
import {FindingCard} from './FindingCard';

const PRESETS = ['7d', '30d'];

const formatInsightPeriod = ({periodFrom, periodTo}) =>
  formatDateRange({from: periodFrom, to: periodTo});

const InsightResult = ({insight}) => {
  const {t} = useTranslation();
  const origin = t('insights.origin', {
    period: formatInsightPeriod(insight),
    orderCount: formatNumber(insight.orderCount),
    time: formatDateTime(insight.createdAt),
  });
  return (
    <>
      <Text variant="caption">{origin}</Text>
      {insight.items.map((finding, index) => (
        <FindingCard key={index} finding={finding} />
      ))}
      {insight.engine === 'llm' && (
        <Text variant="caption">{t('insights.writtenByModel')}</Text>
      )}
      <Text variant="caption" role="heading">
        {t('insights.history')}
      </Text>
    </>
  );
};

const InsightsScreen = observer(() => {
  const {t, i18n} = useTranslation();
  const {timeZone} = useWorkspace().membership;
  const store = useWorkspaceStore(InsightStore);
  const list = useMemo(
    () => store.createList(i18n.language),
    [store, i18n.language],
  );
  const [period, setPeriod] = useState(DEFAULT_PERIOD);
  const [selectedId, setSelectedId] = useState(null);
  // The `orderCount` and `minOrderCount` of a period that has too few orders.
  const [shortage, setShortage] = useState(null);
  const shownInsight =
    list.items.find(({id}) => id === selectedId) ?? list.items[0];

  const changePeriod = value => {
    setPeriod(value);
    setShortage(null);
  };

  const generateInsight = async () => {
    try {
      const {id} = await store.generateInsight(
        resolveDates(period, getLocalDate(timeZone)),
        i18n.language,
      );
      await list.load();
      setSelectedId(id);
      setShortage(null);
    } catch (error) {
      if (error.code === 'not_enough_data') {
        setShortage(error.params);
      } else {
        showErrorToast(error);
      }
    }
  };

  const renderHistoryRow = insight => (
    <ListRow
      title={formatInsightPeriod(insight)}
      subtitle={`${formatDateTime(insight.createdAt)} · ${insight.items[0].title}`}
      trailing={
        insight === shownInsight ? (
          <Icon name="check-circle" color="primary" />
        ) : undefined
      }
      onPress={() => setSelectedId(insight.id)}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={t('menu.Insights')}
          subtitle={!period.period && formatDateRange(period)}
        />
      }
      footer={
        <Button
          grow
          icon="creation"
          title={t('insights.generate')}
          onPress={generateInsight}
        />
      }>
      <Toolbar>
        <PeriodControl
          period={period}
          onChange={changePeriod}
          presets={PRESETS}
        />
      </Toolbar>
      {shortage ? (
        <EmptyState
          icon="chart-timeline-variant"
          tone="warning"
          title={t('errors.not_enough_data')}
          message={t('insights.shortage', shortage)}>
          {shownInsight && (
            <Button
              variant="secondary"
              title={t('insights.showHistory')}
              onPress={() => setShortage(null)}
            />
          )}
        </EmptyState>
      ) : (
        <PagedListView
          list={list}
          isGrouped
          skeleton={<Skeleton hasTile count={5} />}
          scrollResetKey={shownInsight?.id}
          header={shownInsight && <InsightResult insight={shownInsight} />}
          renderItem={renderHistoryRow}
          emptyState={
            <EmptyState
              icon="creation"
              tone="violet"
              title={t('insights.emptyTitle')}
              message={t('insights.emptyMessage')}
            />
          }
        />
      )}
    </Screen>
  );
});

export default InsightsScreen;
