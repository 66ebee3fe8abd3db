import i18next from 'i18next';
import {LANGUAGE_NAMES} from '../language/language-store';

const CODES_BY_KIND = {
  skip: ['outOfTime', 'weeklyHoliday', 'roadBlocked', 'comeLater'],
  noOrder: [
    'enoughStock',
    'ownerAway',
    'paymentDue',
    'priceTooHigh',
    'competitor',
  ],
  rejection: ['outOfStock', 'paymentOverdue', 'duplicateOrder', 'outsideArea'],
  shortDelivery: ['damaged', 'missing', 'refused'],
  failedAttempt: ['shopClosed', 'ownerAway', 'shopNotFound', 'vehicleProblem'],
};

const getPresetText = (code, language = i18next.language) =>
  i18next.getResource(language, 'translation', `reasons.${code}`);

/** @param {keyof typeof CODES_BY_KIND} kind */
export const listPresetReasons = kind =>
  CODES_BY_KIND[kind].map(code => getPresetText(code));

/**
 * The API stores a reason as free text in its author's language. Returns a preset in the current
 * language, and any other `reason` unchanged.
 */
export const translateReason = reason => {
  const presetCode = Object.values(CODES_BY_KIND)
    .flat()
    .find(code =>
      Object.keys(LANGUAGE_NAMES).some(
        language => getPresetText(code, language) === reason,
      ),
    );
  return presetCode ? getPresetText(presetCode) : reason;
};
