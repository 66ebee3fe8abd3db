import i18next from 'i18next';
import '../../locales/i18n';
import {listPresetReasons, translateReason} from './preset-reasons';

afterEach(() => i18next.changeLanguage('en'));

test.each(['skip', 'noOrder', 'rejection', 'shortDelivery', 'failedAttempt'])(
  'every preset of the kind %s has a text',
  kind => {
    expect(listPresetReasons(kind)).not.toContain(undefined);
  },
);

test('an English preset is translated into Hindi', async () => {
  await i18next.changeLanguage('hi');

  expect(translateReason('Damaged')).toBe('खराब');
});

test('a Hindi preset is translated into English', () => {
  expect(translateReason('दुकान बंद')).toBe('Shop closed');
});

test('a typed reason is unchanged', async () => {
  await i18next.changeLanguage('hi');

  expect(translateReason('Damaged in the rain')).toBe('Damaged in the rain');
});
