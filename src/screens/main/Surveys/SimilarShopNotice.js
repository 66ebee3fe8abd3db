import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {ScoutStore} from '../../../models/survey/scout-store';
import {formatDistance} from '../../../utils/distance';

export const SimilarShopNotice = observer(({name, position, editedItem}) => {
  const {t} = useTranslation();
  const scout = useWorkspaceStore(ScoutStore);
  const shop = position && scout.findSimilarShop(name, position, editedItem);
  return shop ? (
    <Notice
      tone="warning"
      text={t('surveyForm.similarShop', {
        name: shop.name,
        distance: formatDistance(shop.distanceM),
      })}
    />
  ) : null;
});
