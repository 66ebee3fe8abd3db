import {buildScheme} from '../../../test/records';
import '../../locales/i18n';
import {parseScheme} from '../order/pricing';
import {describeSchemePrompt, findSchemePrompt} from './scheme-prompt';

const TEN_PLUS_ONE = {type: 'bxgy', value: null, minQty: 10, freeQty: 1};
const FLAT_30_PER_6 = {type: 'flat', value: '30', minQty: 6};

const getPromptText = (qty, ...terms) => {
  const schemes = terms.map(values => parseScheme(buildScheme(values)));
  const prompt = findSchemePrompt({qty, unitPrice: 100_00, schemes});
  return prompt && describeSchemePrompt(prompt, 'INR');
};

test.each([
  [8, TEN_PLUS_ONE, 'Add 2 more to get 1 free'],
  [28, TEN_PLUS_ONE, 'Add 2 more to get 1 more free'],
  [11, FLAT_30_PER_6, 'Add 1 more to save ₹30 more'],
  [3, {value: '10', minQty: 5}, 'Add 2 more to save ₹50'],
])('%i units of %j give the prompt "%s"', (qty, terms, expectedText) => {
  expect(getPromptText(qty, terms)).toBe(expectedText);
});

test.each([
  ['the product is not in the cart', 0],
  ['a threshold has just been reached', 20],
  ['the next threshold exceeds the largest quantity', 99_995],
])('there is no prompt when %s', (_reason, qty) => {
  expect(getPromptText(qty, TEN_PLUS_ONE)).toBeNull();
});

test('there is no prompt for a scheme that loses to the current one', () => {
  expect(getPromptText(8, TEN_PLUS_ONE, {value: '20'})).toBeNull();
});

test('a prompt names the discount that free units replace', () => {
  expect(getPromptText(8, TEN_PLUS_ONE, {value: '5'})).toBe(
    'Add 2 more to get 1 free instead of ₹40 off',
  );
});

test('the nearest threshold is prompted', () => {
  expect(getPromptText(4, TEN_PLUS_ONE, FLAT_30_PER_6)).toBe(
    'Add 2 more to save ₹30',
  );
});
