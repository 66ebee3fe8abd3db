import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Header, Screen} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {ReportStore} from '../../../models/report/report-store';
import {formatDateRange} from '../../../utils/format-figures';
import {RetailerFollowUpList} from './RetailerFollowUpList';
import {ShareCsvButton} from './ShareCsvButton';

const UncoveredRetailersScreen = observer(({route}) => {
  const {title, filters} = route.params;
  const {t} = useTranslation();
  const store = useWorkspaceStore(ReportStore);
  const list = useMemo(
    () => store.createUncoveredList(filters),
    [store, filters],
  );
  const shareList = () =>
    store.shareUncoveredRetailers({...filters, search: list.appliedSearch});

  const header = (
    <Header
      title={t('followUp.uncoveredTitle')}
      subtitle={`${title} · ${formatDateRange(filters)}`}
      action={list.items.length > 0 && <ShareCsvButton onShare={shareList} />}
    />
  );
  return (
    <Screen header={header}>
      <RetailerFollowUpList
        list={list}
        emptyTitle={t('followUp.allCoveredTitle')}
        emptyMessage={t('followUp.allCoveredMessage')}
      />
    </Screen>
  );
});

export default UncoveredRetailersScreen;
