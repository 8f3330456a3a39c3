import fc from 'fast-check';
import {PDFDocument} from 'pdfkit';
import {loadNodeFont} from '../../desktop/node/fonts';
import {loadFamilies, type Family} from './family';
import {wrapText} from './lines';
import {inline, userText} from './marking';

let family: Family;
beforeAll(async () => {
  family = (
    await loadFamilies(new PDFDocument({font: null}), loadNodeFont, true)
  ).regular;
});

/** Each line's characters from left to right, read back from its operators. */
const drawn = (text: string, width = Infinity) =>
  [...wrapText(text, family, width, true)].map(({show}) => {
    let unicode: number[][] = [];
    return [...show.matchAll(/\/(F\d+)|<(\w+)>/g)]
      .flatMap(([, font, codes]) => {
        if (font) {
          unicode = [family.latin, family.arabic!].find(
            face => face.embedded.id === font,
          )!.embedded.unicode;
          return [];
        }
        return codes
          .match(/.{4}/g)!
          .flatMap(code => unicode[parseInt(code, 16)]);
      })
      .map(code => String.fromCharCode(code))
      .join('');
  });
const backwards = (word: string) => [...word].reverse().join('');

test.each([
  '-67 dBm',
  '192.168.1.108:8000',
  '3c:ef:8c:12:ab:09',
  '44:47:00:00:00:31',
  '4MP-X',
  '2027-01-06',
  '2.5%',
  '+90 555 000 00 00',
  'Camera 12',
  '٣٥',
  '-٦٧ dBm',
  '٢٫٥ Mbps',
])('%s stays left to right within an Arabic note', value => {
  expect(drawn(`قبل ${value} بعد`)).toEqual([
    `${backwards('بعد')} ${value} ${backwards('قبل')}`,
  ]);
});

test('brackets are mirrored, and a list of addresses runs right to left', () => {
  expect(drawn('عنوان (10.0.0.1، 10.0.0.2)')).toEqual([
    `(10.0.0.2 ،10.0.0.1) ${backwards('عنوان')}`,
  ]);
});

test('a paragraph takes the direction of its own words', () => {
  expect(drawn('¿Señal débil?')).toEqual(['¿Señal débil?']);
  expect(drawn('Moved to the باب wall.')).toEqual(['Moved to the باب wall.']);
  expect(drawn('Axis مركبة فوق الباب.')).toEqual([
    `${backwards('مركبة فوق الباب.')} Axis`,
  ]);
});

test('ligatures and vowel marks do not spoil a search', () => {
  expect(drawn('الاستلام شُكْرًا')).toEqual([backwards('الاستلام شكرا')]);
});

test('a line never breaks within a measurement', () => {
  expect(drawn('قبل قبل -67 dBm', 5000)[1]).toBe('-67 dBm');
});

test('what the fonts lack is marked', () => {
  expect(drawn('Dock 仓库 😀\u0007')).toEqual([
    'Dock \ufffd\ufffd \ufffd\ufffd',
  ]);
});

test('people’s text cannot reverse itself or its surroundings', () => {
  expect(drawn(userText('باب \u202eabc'))[0]).toContain('abc');
  expect(drawn(`a ${inline('باب\u2069\u202e')} bc`)).toEqual(['a باب bc']);
});

test('any text fits its width and loses no letter', () => {
  const unit = fc.constantFrom(
    ...'aW1.-:( ) \nيبكЖ\u064e\u200f\u00a0',
    'x'.repeat(40),
  );
  fc.assert(
    fc.property(
      fc.string({unit, maxLength: 300, size: 'max'}),
      fc.integer({min: 3000, max: 40000}),
      (text, width) => {
        const letters = (all: string) => all.match(/[aWx1يبكЖ]/g)?.sort();
        expect(letters(drawn(text, width).join(''))).toEqual(letters(text));
        for (const line of wrapText(text, family, width, true)) {
          expect(line.width).toBeLessThanOrEqual(width);
        }
      },
    ),
    {seed: 2, numRuns: 60},
  );
});
