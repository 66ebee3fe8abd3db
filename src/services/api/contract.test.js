import openApi from '../../../server/openapi.json';
import {readSourceFiles} from '../../../test/source-files';

const CALL_PATTERN =
  /api\s*\.(get|getIfChanged|post|put|patch|delete)\(\s*['`]([^'`]+)/g;

const removeParameterNames = path => path.replace(/\$?\{[^}]+\}/g, '{}');

const operations = Object.entries(openApi.paths).flatMap(([path, methods]) =>
  Object.keys(methods).map(method => `${method} ${removeParameterNames(path)}`),
);
const calls = readSourceFiles('src/services/api')
  .flatMap(source => [...source.matchAll(CALL_PATTERN)])
  .map(
    ([, method, path]) =>
      `${method.replace('IfChanged', '')} ${removeParameterNames(path)}`,
  );

test.each(calls)('the OpenAPI document has %s', call => {
  expect(operations).toContain(call);
});
