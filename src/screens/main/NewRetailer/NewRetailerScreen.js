import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScreen, IconTile, ListCard, ListRow} from '../../../components';
import {useIsInTabs, useServerForm, useWorkspaceStore} from '../../../hooks';
import {formatCategory} from '../../../models/retailer/category';
import {ScoutStore} from '../../../models/survey/scout-store';
import {hasPin} from '../../../utils/distance';
import {showToast} from '../../../utils/toasts';
import {ShopFields} from '../Surveys/ShopFields';
import {SimilarShopNotice} from '../Surveys/SimilarShopNotice';
import {RetailerDetailsFields} from './RetailerDetailsFields';

const getSurveyedShop = ({clientId, shopName, category, lat, lng}) => ({
  surveyClientId: clientId,
  name: shopName,
  category,
  lat,
  lng,
});

const buildDefaultValues = ({areas, distributors}, shop, details = {}) => ({
  name: shop?.name ?? '',
  position: shop && hasPin(shop) ? {lat: shop.lat, lng: shop.lng} : null,
  category: shop?.category ?? 'grocery',
  ownerName: details.ownerName ?? '',
  phone: details.phone ?? '',
  area: areas.find(({id}) => id === details.areaId) ?? null,
  distributor:
    distributors.find(({id}) => details.distributorIds?.includes(id)) ?? null,
});

const RetailerForm = ({shop, item, onSaved}) => {
  const {t} = useTranslation();
  const scout = useWorkspaceStore(ScoutStore);
  const form = useServerForm(
    buildDefaultValues(scout.reference, shop, item?.payload),
  );
  const isConversion = Boolean(shop?.surveyClientId);

  const saveRetailer = ({
    name,
    position,
    category,
    ownerName,
    phone,
    area,
    distributor,
  }) =>
    scout.saveRetailer(
      isConversion
        ? shop
        : {name: name.trim(), category, lat: position?.lat, lng: position?.lng},
      {
        ownerName: ownerName.trim(),
        phone,
        areaId: area?.id,
        distributorIds: distributor ? [distributor.id] : [],
      },
      item,
    );

  return (
    <FormScreen
      form={form}
      title={item ? t('retailers.edit') : t('tabs.NewRetailerTab')}
      submitTitle={item ? t('sync.resend') : t('newRetailer.save')}
      onSubmit={saveRetailer}
      onSaved={onSaved}>
      {isConversion ? (
        <>
          <ListCard>
            <ListRow
              leading={
                <IconTile icon="clipboard-check-outline" tone="success" />
              }
              title={shop.name}
              subtitle={`${formatCategory(shop.category)} · ${t('surveyForm.saved')}`}
            />
          </ListCard>
          <SimilarShopNotice
            name={shop.name}
            position={shop}
            editedItem={item}
          />
        </>
      ) : (
        <ShopFields form={form} editedItem={item} />
      )}
      <RetailerDetailsFields form={form} editedItem={item} />
    </FormScreen>
  );
};

/** The scout's tab; `route.params` can hold a `survey` to convert or a refused `item` to correct. */
const NewRetailerScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const isInTabs = useIsInTabs();
  // The tab stays mounted, so a new key gives the next shop an empty form.
  const [formKey, setFormKey] = useState(0);
  const {survey, item} = route.params ?? {};

  const handleSaved = () => {
    showToast(t('newRetailer.saved'));
    if (isInTabs) {
      setFormKey(formKey + 1);
    } else {
      navigation.goBack();
    }
  };

  return (
    <RetailerForm
      key={formKey}
      shop={survey ? getSurveyedShop(survey) : item?.summary.shop}
      item={item}
      onSaved={handleSaved}
    />
  );
};

export default NewRetailerScreen;
