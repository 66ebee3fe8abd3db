import i18next from 'i18next';
import openApi from '../../server/openapi.json';
import {readSourceFiles} from '../../test/source-files';
import {BUNDLES} from './bundles';
import './i18n';

const flattenTexts = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );

const listPlaceholdersByKey = language =>
  Object.fromEntries(
    flattenTexts(i18next.getResourceBundle(language, 'translation')).map(
      ([key, text]) => [
        key,
        [...new Set(text.match(/{{\w+}}/g))]
          .filter(name => name !== '{{count}}')
          .sort(),
      ],
    ),
  );

const listMissingKeys = keys =>
  keys.filter(key => !i18next.exists(key, {count: 2, returnObjects: true}));

test('Hindi has the keys and placeholders of English', () => {
  expect(listPlaceholdersByKey('hi')).toEqual(listPlaceholdersByKey('en'));
});

test('no key is in two bundles', () => {
  const keys = BUNDLES.flatMap(({en}) => flattenTexts(en).map(([key]) => key));

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('every literal key in the source has a text', () => {
  const keys = readSourceFiles('src').flatMap(source =>
    [...source.matchAll(/\bt\(\s*'([\w.]+)'/g)].map(match => match[1]),
  );

  expect(listMissingKeys(keys)).toEqual([]);
});

test('every server error code has a text', () => {
  const codes = openApi.components.schemas.ErrorRead.properties.code.enum;

  expect(listMissingKeys(codes.map(code => `errors.${code}`))).toEqual([]);
});
