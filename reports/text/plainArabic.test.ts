import fc from 'fast-check';
import {create} from 'fontkit';
import {loadNodeFont} from '../../desktop/node/fonts';
import './family';
import {readKerning} from './kerning';
import {plainArabic, plainArabicShaper} from './plainArabic';

const charsUpTo = (last, pattern) =>
  Array.from({length: last}, (_, code) => String.fromCharCode(code)).filter(
    char => pattern.test(char),
  );

const spelled = ({glyphs, positions}) =>
  glyphs
    .map(({id, codePoints}, index) => {
      const {xAdvance, xOffset, yOffset} = positions[index];
      return [id, codePoints, xAdvance, xOffset, yOffset].join(':');
    })
    .join(' ');

describe.each(['IBMPlexSansArabic_400Regular', 'IBMPlexSansArabic_700Bold'])(
  '%s',
  name => {
    const all = charsUpTo(0x700, plainArabic);
    const letters = all.filter(char => char >= '\u0621');
    let differs;
    beforeAll(async () => {
      const font = create(await loadNodeFont(name));
      const shape = plainArabicShaper(font, readKerning(font, 'arab'));
      differs = word =>
        spelled(shape(word)) !==
        spelled(font.layout(word, {}, 'arab', null, 'rtl'));
    });

    test('every pair of characters, in every joining form, is shaped as fontkit does', () => {
      const pairs = all.flatMap(a => all.map(b => a + b));
      const joined = letters.flatMap(a =>
        letters.flatMap(b => [`ب${a}${b}`, `${a}${b}ب`, `ب${a}${b}ب`]),
      );
      expect([...pairs, ...joined].filter(differs)).toEqual([]);
    });

    test('so is any longer word', () => {
      const char = fc.oneof(
        {weight: 9, arbitrary: fc.constantFrom(...letters)},
        {weight: 1, arbitrary: fc.constantFrom(...all)},
      );
      const words = fc.sample(
        fc.string({unit: char, minLength: 3, maxLength: 12}),
        {seed: 1, numRuns: 3000},
      );
      expect(
        [...words, 'الله', 'لله', 'بالله', 'ريال', 'محمد'].filter(differs),
      ).toEqual([]);
    });
  },
);

test.each(['IBMPlexSans_400Regular', 'IBMPlexSans_700Bold'])(
  '%s is kerned as fontkit does',
  async name => {
    const font = create(await loadNodeFont(name));
    const kerning = readKerning(font, 'latn');
    const chars = charsUpTo(0x460, /[ -~ñáéíóúçğışöüİЁА-я]/);
    const pairs = fc.sample(
      fc.string({unit: fc.constantFrom(...chars), minLength: 2, maxLength: 2}),
      {seed: 1, numRuns: 4000},
    );
    const differs = pair => {
      const [first, second] = font.glyphsForString(pair);
      const width =
        first.advanceWidth +
        second.advanceWidth +
        kerning(first.id, second.id).advance;
      return (
        width !==
        font.layout(pair, {liga: false}, 'latn', null, 'ltr').advanceWidth
      );
    };
    expect(pairs.filter(differs)).toEqual([]);
  },
);
