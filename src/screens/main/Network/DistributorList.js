import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ListRow, RecordList} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {DistributorStore} from '../../../models/distributor/distributor-store';
import {describeDistributor} from './party-rows';

export const DistributorList = ({navigation}) => {
  const {t} = useTranslation();
  const store = useWorkspaceStore(DistributorStore);
  const list = useMemo(() => store.createList(), [store]);
  const renderJoinButton = variant => (
    <Button
      variant={variant}
      icon="link-variant"
      title={t('distributors.join')}
      onPress={() => navigation.navigate('JoinDistributor')}
    />
  );

  return (
    <RecordList
      isGrouped
      list={list}
      searchPlaceholder={t('distributors.search')}
      header={renderJoinButton('dashed')}
      empty={{
        icon: 'warehouse',
        title: t('distributors.emptyTitle'),
        message: t('distributors.emptyMessage'),
        children: renderJoinButton('secondary'),
      }}
      addTitle={t('distributors.add')}
      onAdd={() => navigation.navigate('DistributorForm')}
      renderItem={distributor => (
        <ListRow
          {...describeDistributor(distributor)}
          onPress={() =>
            navigation.navigate('DistributorDetail', {
              distributorId: distributor.id,
            })
          }
        />
      )}
    />
  );
};
