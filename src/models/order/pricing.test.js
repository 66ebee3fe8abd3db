import vectors from '../../../test/vectors/pricing.json';
import {parseMoney, serializeMoney} from '../../utils/money';
import {calculateLinePrice, parseScheme} from './pricing';

test.each(vectors.cases)('$name', ({qty, unitPrice, schemes, expected}) => {
  const parsedSchemes = schemes.map(parseScheme);

  const price = calculateLinePrice({
    qty,
    unitPrice: parseMoney(unitPrice),
    schemes: parsedSchemes,
  });

  expect({
    gross: serializeMoney(price.gross),
    discount: serializeMoney(price.discount),
    net: serializeMoney(price.net),
    freeQty: price.freeQty,
    schemeIndex: price.scheme && parsedSchemes.indexOf(price.scheme),
  }).toEqual(expected);
});
