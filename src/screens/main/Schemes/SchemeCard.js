import {useTranslation} from 'react-i18next';
import {Badge, IconText, RecordCard} from '../../../components';
import {useWorkspace} from '../../../hooks';
import {formatAreaNames} from '../../../models/area/area';
import {parseScheme} from '../../../models/order/pricing';
import {describeScheme} from '../../../models/scheme/scheme';
import {formatDate} from '../../../utils/dates';

const ICONS = {
  percent: 'percent-outline',
  flat: 'tag-outline',
  bxgy: 'gift-outline',
};
const TONES = {active: 'success', upcoming: 'primary', ended: 'muted'};

export const SchemeCard = ({scheme, status, onPress}) => {
  const {t} = useTranslation();
  const {currency} = useWorkspace().membership;
  const {name, type, products, areas, startDate, endDate} = scheme;
  const terms = describeScheme(parseScheme(scheme), currency);
  const [firstProduct, ...otherProducts] = products;
  const productNames =
    otherProducts.length > 0
      ? t('schemes.productAndOthers', {
          name: firstProduct.name,
          count: otherProducts.length,
        })
      : firstProduct.name;

  return (
    <RecordCard
      icon={ICONS[type]}
      tone={TONES[status]}
      title={name || productNames}
      subtitle={name && productNames}
      onPress={onPress}>
      <Badge text={terms} tone={TONES[status]} />
      <IconText
        icon="calendar-outline"
        text={`${formatDate(startDate)} – ${formatDate(endDate)}`}
      />
      <IconText icon="map-marker-outline" text={formatAreaNames(areas)} />
    </RecordCard>
  );
};
