import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile, ListCard, ListRow, ValueRow} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {formatAreaNames} from '../../../models/area/area';
import {DistributorStore} from '../../../models/distributor/distributor-store';
import {MembersCard} from '../Members/MembersCard';
import {ActivationButton} from './ActivationButton';
import {PartyCard} from './PartyCard';
import {PartyDetail} from './PartyDetail';
import {RecentOrders} from './RecentOrders';

const DistributorDetailScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {distributorId} = route.params;
  const store = useWorkspaceStore(DistributorStore);
  const resource = useMemo(
    () => store.createDetail(distributorId),
    [store, distributorId],
  );

  return (
    <PartyDetail
      title={t('roles.distributor')}
      resource={resource}
      onEdit={distributor =>
        navigation.navigate('DistributorForm', {distributor})
      }>
      {distributor => (
        <>
          <PartyCard party={distributor} tone="primary">
            {distributor.phone && (
              <ValueRow label={t('network.phone')} value={distributor.phone} />
            )}
            <ValueRow
              label={t('areas.title')}
              value={formatAreaNames(distributor.areas)}
            />
          </PartyCard>
          <ListCard>
            <ListRow
              leading={<IconTile icon="storefront-outline" tone="success" />}
              title={t('retailers.title')}
              subtitle={t('distributors.retailersHint')}
              onPress={() => navigation.navigate('Retailers', {distributor})}
            />
          </ListCard>
          <MembersCard
            orgId={distributorId}
            orgType="distributor"
            orgName={distributor.name}
            suggestedIdentifier={distributor.phone}
          />
          <RecentOrders name={distributor.name} distributorId={distributorId} />
          <ActivationButton
            party={distributor}
            onChange={active =>
              store.updateDistributor(distributorId, {active})
            }
          />
        </>
      )}
    </PartyDetail>
  );
};

export default DistributorDetailScreen;
