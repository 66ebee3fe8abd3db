// The ListRow props of a shop and of a distributor, shared by lists and pickers.
import i18next from 'i18next';
import {Avatar} from '../../../components';
import {formatAreaName, formatAreaNames} from '../../../models/area/area';
import {formatCategory} from '../../../models/retailer/category';

export const describeRetailer = ({
  name,
  category,
  areaName,
  phone,
  active,
}) => ({
  leading: <Avatar name={name} tone={active ? 'success' : 'muted'} />,
  title: name,
  subtitle: `${formatCategory(category)} · ${areaName ? formatAreaName(areaName) : phone}`,
});

export const describeDistributor = ({name, areas, phone, active}) => ({
  leading: <Avatar name={name} tone={active ? 'primary' : 'muted'} />,
  title: name,
  subtitle: active
    ? formatAreaNames(areas) || phone
    : i18next.t('common.inactive'),
});
