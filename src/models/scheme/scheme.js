import i18next from 'i18next';
import {formatCurrency, formatNumber} from '../../utils/format-number';

/** The short text of a parsed scheme's badge, such as "10% off" or "10 + 1 free". */
export const describeScheme = ({type, value, minQty, freeQty}, currency) => {
  if (type === 'bxgy') {
    return i18next.t('schemeLabel.bxgy', {minQty, freeQty});
  }
  if (type === 'flat') {
    const amount = formatCurrency(value, currency, {trimZeros: true});
    return minQty > 1
      ? i18next.t('schemeLabel.flatPer', {amount, minQty})
      : i18next.t('schemeLabel.flat', {amount});
  }
  const percent = formatNumber(value / 100, 2);
  return minQty > 1
    ? i18next.t('schemeLabel.percentFrom', {percent, minQty})
    : i18next.t('schemeLabel.percent', {percent});
};
