import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, ImportButton, ListRow, RecordList} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {RetailerStore} from '../../../models/retailer/retailer-store';
import {describeRetailer} from './party-rows';

/** With `distributor`, lists only its shops and links a new shop to it. */
export const RetailerList = ({distributor}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useWorkspaceStore(RetailerStore);
  const distributorId = distributor?.id;
  const list = useMemo(
    () => store.createList({distributorId}),
    [store, distributorId],
  );

  return (
    <RecordList
      isGrouped
      list={list}
      searchPlaceholder={t('retailers.search')}
      empty={{
        icon: 'storefront-outline',
        title: t('retailers.emptyTitle'),
        message: t('retailers.emptyMessage'),
        children: !distributor && <ImportButton hasTitle kind="retailers" />,
      }}
      addTitle={t('retailers.add')}
      onAdd={() => navigation.navigate('RetailerForm', {distributor})}
      renderItem={retailer => (
        <ListRow
          {...describeRetailer(retailer)}
          trailing={
            retailer.active ? undefined : <Badge text={t('common.inactive')} />
          }
          onPress={() =>
            navigation.navigate('RetailerDetail', {retailerId: retailer.id})
          }
        />
      )}
    />
  );
};
