import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  HomeHeader,
  PeriodControl,
  ResourceView,
  SalesChart,
  Screen,
  ScreenContent,
  Text,
  Toolbar,
} from '../../../components';
import {useResourceWatch, useWorkspaceStore} from '../../../hooks';
import {DEFAULT_PERIOD} from '../../../models/report/period';
import {ReportStore} from '../../../models/report/report-store';
import {AttentionCard} from './AttentionCard';
import {DashboardSkeleton} from './DashboardSkeleton';
import {DashboardTiles} from './DashboardTiles';
import {SetupChecklist} from './SetupChecklist';

const DashboardScreen = ({navigation}) => {
  const {t} = useTranslation();
  const store = useWorkspaceStore(ReportStore);
  const [period, setPeriod] = useState(DEFAULT_PERIOD);
  const resource = useMemo(
    () => store.createDashboard(period.period),
    [store, period.period],
  );
  const attention = useMemo(() => store.createAttention(), [store]);
  useResourceWatch(attention);
  const openReport = (name, reportPeriod = period) =>
    navigation.navigate('Report', {name, period: reportPeriod});

  const renderDashboard = dashboard => (
    <ScreenContent
      onRefresh={() => Promise.all([resource.load(), attention.load()])}>
      <SetupChecklist />
      <DashboardTiles
        dashboard={dashboard}
        preset={period.period}
        onOpenReport={openReport}
      />
      <Card
        title={t('dashboard.salesLine')}
        accessory={
          <Button
            variant="link"
            title={t('dashboard.report')}
            onPress={() => openReport('sales-by-product', DEFAULT_PERIOD)}
            style={styles.link}
          />
        }>
        {dashboard.dailySales.some(day => day.orderCount > 0) ? (
          <SalesChart
            days={dashboard.dailySales}
            currency={dashboard.currency}
          />
        ) : (
          <Text color="muted">{t('dashboard.noSales')}</Text>
        )}
      </Card>
      <AttentionCard attention={attention} currency={dashboard.currency} />
    </ScreenContent>
  );

  return (
    <Screen header={<HomeHeader />}>
      <Toolbar>
        <PeriodControl
          period={period}
          onChange={setPeriod}
          hasCustomRange={false}
        />
      </Toolbar>
      <ResourceView resource={resource} skeleton={<DashboardSkeleton />}>
        {renderDashboard}
      </ResourceView>
    </Screen>
  );
};

// The link keeps its touch target without making the title row taller.
const styles = StyleSheet.create({link: {marginVertical: -14}});

export default DashboardScreen;
