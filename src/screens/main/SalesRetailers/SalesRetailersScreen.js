import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Header,
  List,
  ListSkeleton,
  NoResults,
  Notice,
  PagedListView,
  Screen,
  SearchField,
  Toolbar,
} from '../../../components';
import {useStores, useWorkspaceStore} from '../../../hooks';
import {SalesDayStore} from '../../../models/visit/sales-day-store';
import {NoRetailersState} from '../Route/NoRetailersState';
import {SalesDayView} from '../Route/SalesDayView';
import {StopRow} from '../Route/StopRow';

const RetailerRow = observer(({retailer}) => (
  <StopRow stop={useWorkspaceStore(SalesDayStore).getStop(retailer)} />
));

const renderRetailer = retailer => <RetailerRow retailer={retailer} />;

const SavedResults = observer(({day, query, onClear}) => {
  const retailers = day.searchRetailers(query);
  return retailers.length > 0 ? (
    <List
      isGrouped
      items={retailers}
      scrollResetKey={query}
      renderItem={renderRetailer}
      onRefresh={day.resource.load}
    />
  ) : (
    <NoResults query={query.trim()} onClear={onClear} />
  );
});

/** For more shops than the phone saves. With no signal, the same text searches the saved ones. */
const ServerRetailers = observer(({day}) => {
  const {t} = useTranslation();
  const {isOnline} = useStores().connectivity;
  const list = useMemo(() => day.createRetailerList(), [day]);
  return (
    <>
      <Toolbar>
        <SearchField list={list} placeholder={t('salesRetailers.search')} />
        {!isOnline && <Notice text={t('salesRetailers.savedOnly')} />}
      </Toolbar>
      {isOnline ? (
        <PagedListView isGrouped list={list} renderItem={renderRetailer} />
      ) : (
        <SavedResults
          day={day}
          query={list.searchText}
          onClear={() => list.setSearchText('')}
        />
      )}
    </>
  );
});

const SavedRetailers = observer(({day}) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  if (day.retailersById.size === 0) {
    return (
      <NoRetailersState
        day={day}
        icon="store-outline"
        title={t('salesRetailers.emptyTitle')}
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
      <SavedResults day={day} query={query} onClear={() => setQuery('')} />
    </>
  );
});

const SalesRetailersScreen = observer(() => {
  const {t} = useTranslation();
  const day = useWorkspaceStore(SalesDayStore);
  return (
    <Screen header={<Header title={t('tabs.SalesRetailersTab')} />}>
      <SalesDayView resource={day.resource} skeleton={<ListSkeleton />}>
        {day.resource.data?.hasMoreRetailers ? (
          <ServerRetailers day={day} />
        ) : (
          <SavedRetailers day={day} />
        )}
      </SalesDayView>
    </Screen>
  );
});

export default SalesRetailersScreen;
