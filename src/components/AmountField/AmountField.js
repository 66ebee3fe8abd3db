import {formatCurrency} from '../../utils/format-number';
import {TextField} from '../TextField/TextField';

// Hermes on iOS has no Intl.NumberFormat.formatToParts.
const getCurrencySymbol = currency =>
  formatCurrency(0, currency, {trimZeros: true}).replace('0', '').trim();

/** A TextField for an amount of `currency`. */
export const AmountField = ({currency, ...props}) => (
  <TextField
    prefix={getCurrencySymbol(currency)}
    inputMode="decimal"
    {...props}
  />
);
