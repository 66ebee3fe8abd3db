import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  Header,
  List,
  NoResults,
  PagedListView,
  Screen,
  SearchField,
  Toolbar,
} from '../../../components';
import {useStores, useWorkspaceStore} from '../../../hooks';
import {SalesDayStore} from '../../../models/visit/sales-day-store';
import {SalesDayView} from '../Route/SalesDayView';
import {StopRow} from '../Route/StopRow';

const RetailerRow = observer(({retailer}) => (
  <StopRow stop={useWorkspaceStore(SalesDayStore).getStop(retailer)} />
));

const renderRetailer = retailer => <RetailerRow retailer={retailer} />;

const ServerRetailers = ({day}) => {
  const {t} = useTranslation();
  const list = useMemo(() => day.createRetailerList(), [day]);
  return (
    <>
      <Toolbar>
        <SearchField list={list} placeholder={t('salesRetailers.search')} />
      </Toolbar>
      <PagedListView isGrouped list={list} renderItem={renderRetailer} />
    </>
  );
};

const SavedRetailers = observer(({day}) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const retailers = day.searchRetailers(query);
  if (day.retailersById.size === 0) {
    return (
      <EmptyState
        icon="store-outline"
        title={t('salesRetailers.emptyTitle')}
        message={t('salesRetailers.emptyMessage')}
        onRefresh={day.resource.load}
      />
    );
  }
  return (
    <>
      <Toolbar>
        <SearchField
          placeholder={t('salesRetailers.search')}
          value={query}
          onChangeText={setQuery}
        />
      </Toolbar>
      {retailers.length > 0 ? (
        <List
          isGrouped
          items={retailers}
          scrollResetKey={query}
          renderItem={renderRetailer}
          onRefresh={day.resource.load}
        />
      ) : (
        <NoResults query={query.trim()} onClear={() => setQuery('')} />
      )}
    </>
  );
});

const SalesRetailersScreen = observer(() => {
  const {t} = useTranslation();
  const day = useWorkspaceStore(SalesDayStore);
  const {isOnline} = useStores().connectivity;
  return (
    <Screen header={<Header title={t('tabs.SalesRetailersTab')} />}>
      <SalesDayView resource={day.resource}>
        {day.resource.data?.hasMoreRetailers && isOnline ? (
          <ServerRetailers day={day} />
        ) : (
          <SavedRetailers day={day} />
        )}
      </SalesDayView>
    </Screen>
  );
});

export default SalesRetailersScreen;
