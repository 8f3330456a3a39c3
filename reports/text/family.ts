import {create, registerFormat, registerShaper, type Font} from 'fontkit';
import {TTFFont} from 'fontkit/formats/TTFFont';
import {ArabicShaper} from 'fontkit/shapers/ArabicShaper';
import type {PDFDocument} from 'pdfkit';
import type {FontFace, FontLoader} from '../../platform/fonts';
import {arabicScript} from './characters';
import {Face} from './face';
import type {Script} from './fontTables';

// All that the reports need of fontkit, so a bundler may give them its bare core.
registerFormat(TTFFont);
registerShaper(ArabicShaper);

/** The faces of one weight. The Arabic one is loaded only for a report that has Arabic. */
export interface Family {
  latin: Face;
  arabic?: Face;
}

export type Families = Record<'regular' | 'bold', Family>;

export const loadFamilies = async (
  doc: PDFDocument,
  loadFont: FontLoader,
  withArabic: boolean,
): Promise<Families> => {
  const open = async (name: FontFace, script: Script) => {
    const font = create(await loadFont(name)) as Font;
    return new Face(font, script, doc.font(font)._font);
  };
  const family = async (latin: FontFace, arabic: FontFace) => ({
    latin: await open(latin, 'latn'),
    arabic: withArabic ? await open(arabic, 'arab') : undefined,
  });
  return {
    regular: await family(
      'IBMPlexSans_400Regular',
      'IBMPlexSansArabic_400Regular',
    ),
    bold: await family('IBMPlexSans_700Bold', 'IBMPlexSansArabic_700Bold'),
  };
};

const unusual =
  /[\ud800-\udbff][\udc00-\udfff]|[^ -~\u0410-\u044f\u0621-\u063a\u0641-\u0652]/g;
const blank = /\s/;
const steering = /[\u061c\u200c-\u200f\u2066-\u2069]/;
const ignorable = /[\u00ad\u200b\u202a-\u202e\u2060-\u2064\ufe00-\ufe0f\ufeff]/;

/** Puts a visible mark for each character that the fonts lack. */
export const drawable = (paragraph: string, {latin, arabic}: Family) =>
  paragraph.replace(unusual, char => {
    if (steering.test(char)) {
      return char;
    }
    if (ignorable.test(char)) {
      return '';
    }
    if (blank.test(char)) {
      return /[\u00a0\u202f]/.test(char) ? '\u00a0' : ' ';
    }
    const face = arabicScript.test(char) ? arabic : latin;
    return char.length === 1 && char > ' ' && face?.has(char) ? char : '\ufffd';
  });
