import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Header, Screen} from '../../../components';
import {useWorkspace, useWorkspaceStore} from '../../../hooks';
import {ReportStore} from '../../../models/report/report-store';
import {formatWholeAmount} from '../../../utils/format-figures';
import {RetailerFollowUpList} from './RetailerFollowUpList';

const OverdueRetailersScreen = () => {
  const {t} = useTranslation();
  const {currency} = useWorkspace().membership;
  const store = useWorkspaceStore(ReportStore);
  const list = useMemo(() => store.createOverdueList(), [store]);
  const describePattern = ({intervalDays, weeklyValue}) =>
    t('followUp.pattern', {
      count: intervalDays,
      amount: formatWholeAmount(weeklyValue, currency),
    });

  return (
    <Screen
      header={
        <Header
          title={t('followUp.overdueTitle')}
          subtitle={t('followUp.overdueSubtitle')}
        />
      }>
      <RetailerFollowUpList
        list={list}
        showsArea
        getNote={describePattern}
        emptyTitle={t('followUp.noneOverdueTitle')}
        emptyMessage={t('followUp.noneOverdueMessage')}
      />
    </Screen>
  );
};

export default OverdueRetailersScreen;
