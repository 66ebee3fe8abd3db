import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ValueRow} from '../../../components';
import {useWorkspace, useWorkspaceStore} from '../../../hooks';
import {formatAreaName} from '../../../models/area/area';
import {formatCategory} from '../../../models/retailer/category';
import {RetailerStore} from '../../../models/retailer/retailer-store';
import {MembersCard} from '../Members/MembersCard';
import {ActivationButton} from './ActivationButton';
import {LinkedDistributors} from './LinkedDistributors';
import {PartyCard} from './PartyCard';
import {PartyDetail} from './PartyDetail';
import {PinCard} from './PinCard';
import {RecentOrders} from './RecentOrders';

/** The shop `route.params.retailerId` or, for a retailer, its own Shop details. */
const RetailerDetailScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {role, orgId} = useWorkspace().membership;
  const isOwnShop = role === 'retailer';
  const retailerId = isOwnShop ? orgId : route.params.retailerId;
  const store = useWorkspaceStore(RetailerStore);
  const resource = useMemo(
    () => store.createDetail(retailerId),
    [store, retailerId],
  );

  return (
    <PartyDetail
      title={isOwnShop ? t('menu.ShopDetails') : t('roles.retailer')}
      resource={resource}
      onEdit={retailer => navigation.navigate('RetailerForm', {retailer})}>
      {retailer => (
        <>
          <PartyCard party={retailer} tone="success">
            <ValueRow label={t('retailers.owner')} value={retailer.ownerName} />
            <ValueRow label={t('network.phone')} value={retailer.phone} />
            <ValueRow
              label={t('retailers.category')}
              value={formatCategory(retailer.category)}
            />
            {retailer.areaName && (
              <ValueRow
                label={t('areas.area')}
                value={formatAreaName(retailer.areaName)}
              />
            )}
          </PartyCard>
          <PinCard retailer={retailer} />
          {role !== 'distributor' && (
            <LinkedDistributors
              retailer={retailer}
              isEditable={role === 'admin'}
            />
          )}
          <MembersCard
            orgId={retailerId}
            orgType="retailer"
            orgName={retailer.name}
            suggestedIdentifier={retailer.phone}
          />
          {!isOwnShop && (
            <>
              <RecentOrders name={retailer.name} retailerId={retailerId} />
              <ActivationButton
                party={retailer}
                onChange={active => store.updateRetailer(retailerId, {active})}
              />
            </>
          )}
        </>
      )}
    </PartyDetail>
  );
};

export default RetailerDetailScreen;
