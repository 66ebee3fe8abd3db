// Rules for react-hook-form. Each message has the code of the server's own refusal.
import i18next from 'i18next';
import {MAX_PRICE, MAX_QTY} from '../constants/limits';
import {normalizeTypedAmount, parseMoney} from './money';

export const requiredRules = {
  validate: value =>
    String(value ?? '').trim() !== '' || i18next.t('errors.required'),
};

export const quantityRules = {
  validate: text =>
    (/^\d+$/.test(text.trim()) &&
      Number(text) >= 1 &&
      Number(text) <= MAX_QTY) ||
    i18next.t('errors.invalid_quantity'),
};

export const priceRules = {
  validate: text => {
    const price = parseMoney(normalizeTypedAmount(text));
    if (price === null) {
      return i18next.t('errors.invalid_amount');
    }
    if (price === 0) {
      return i18next.t('errors.price_not_positive');
    }
    return price <= MAX_PRICE || i18next.t('errors.price_too_high');
  },
};

export const phoneRules = {
  validate: text =>
    /^\+?\d{7,15}$/.test(text.replace(/[\s().-]/g, '')) ||
    i18next.t('errors.invalid_phone'),
};

/** Applies `rules` only to a field that is filled in. */
export const allowBlank = rules => ({
  validate: text => text.trim() === '' || rules.validate(text),
});
