import fc from 'fast-check';
import {formatCoordinates, parseCoordinates} from './coordinates';

test.each([
  '38.4237, -27.1428',
  ' 38.4237 -27.1428 ',
  '38.4237,-27.1428',
  '38,4237, -27,1428',
  '38,4237,-27,1428',
  '38,4237;−27,1428',
  '(38.4237, -27.1428)',
  '٣٨٫٤٢٣٧، -٢٧٫١٤٢٨',
  '38.4237° N, 27.1428° W',
  '38,4237n 27,1428w',
  'N38.4237 W27.1428',
  `38°25'25.32"N 27°08'34.08"W`,
  '38º 25′ 25,32″ N, 27º 8′ 34,08″ W',
  `N 38° 25.422' W 27° 8.568'`,
])('reads %s', typed =>
  expect(parseCoordinates(typed)).toEqual({lat: 38.4237, lon: -27.1428}),
);

test.each([
  '',
  '38.4237',
  '38,4237',
  '38,42,27',
  '38,4237,-27x',
  '91, 0',
  '0, 181',
  '-38 S 27 E',
  '27 E 38 N',
  `38°61' 27°0'`,
  '1 2 3',
  'the yard',
])('refuses "%s"', typed => expect(parseCoordinates(typed)).toBeUndefined());

test('reads back what it shows, with decimal commas too', () => {
  const degrees = most =>
    fc.integer({min: -most * 1e6, max: most * 1e6}).map(n => n / 1e6);
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lon) => {
      const shown = formatCoordinates({lat, lon});
      expect(parseCoordinates(shown)).toEqual({lat, lon});
      expect(parseCoordinates(shown.replaceAll('.', ','))).toEqual({lat, lon});
    }),
    {seed: 1},
  );
});
