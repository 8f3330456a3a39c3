import type {Font, Glyph} from 'fontkit';
import type {EmbeddedFont} from 'pdfkit';
import {isCombining} from './characters';
import type {Script} from './fontTables';
import {pathOf} from './glyphPath';
import {readKerning} from './kerning';
import {plainArabic, plainArabicShaper, type Run} from './plainArabic';
import {remembered} from './remembered';

/** A piece of text in one face and direction. Lengths are in thousandths of an em. */
export interface Shaped {
  face: Face;
  width: number;
  /** The inside of a PDF `TJ` array. */
  show: string;
  /** Glyphs drawn as paths, from the piece's left end. */
  outlines: string;
}

/** A long report has more distinct words than are worth the memory. */
const cachedWords = 20_000;
const space = 0x20;
/** Latin and Cyrillic with no combining marks: a glyph to each character. */
const plainLetters = /^[ -\u024f\u0400-\u0482\u2010-\u2027\ufffd]*$/;
const digit = /\d/;

/** Vowel marks as text would break a word apart for search and copy. */
const isDrawnAsPath = ({codePoints}: Glyph) =>
  codePoints.every(code => isCombining(String.fromCharCode(code)));

/** One font within one document. All four have 1,000 units to the em. */
export class Face {
  private readonly words = new Map<string, Shaped>();
  private readonly letters = new Map<
    string,
    {id: number; code: string; width: number}
  >();
  private readonly kerns = new Map<string, number>();
  private readonly codes = new Map<Glyph, string>();
  private readonly paths = new Map<number, string>();
  private readonly kerning;
  private readonly shapePlainArabic;

  constructor(
    private readonly font: Font,
    private readonly script: Script,
    readonly embedded: EmbeddedFont,
  ) {
    this.kerning = readKerning(font, script);
    this.shapePlainArabic =
      script === 'arab' ? plainArabicShaper(font, this.kerning) : undefined;
  }

  get isUsed() {
    return this.embedded.widths.length > 1;
  }

  has(char: string) {
    return this.font.hasGlyphForCodePoint(char.charCodeAt(0));
  }

  shape(text: string, rightToLeft: boolean): Shaped {
    if (this.words.size > cachedWords) {
      this.words.clear();
    }
    return remembered(this.words, (rightToLeft ? '<' : '>') + text, () =>
      this.script === 'latn' && !rightToLeft && plainLetters.test(text)
        ? this.spell(text)
        : this.encode(text, rightToLeft, false),
    );
  }

  /** Wholly as paths, which search and copy pass over. */
  trace(text: string, rightToLeft: boolean): Shaped {
    return remembered(this.words, `~${text}`, () =>
      this.encode(text, rightToLeft, true),
    );
  }

  /** Serials never repeat but their letters do, so this is far quicker than `layout`. */
  private spell(text: string): Shaped {
    let [width, show] = [0, ''];
    for (let at = 0; at < text.length; at++) {
      const letter = this.letter(text[at]);
      const kern = at > 0 ? this.kern(text[at - 1] + text[at]) : 0;
      show += kern ? `>${-kern}<${letter.code}` : letter.code;
      width += kern + letter.width;
    }
    return {face: this, width, show: show && `<${show}>`, outlines: ''};
  }

  private letter(char: string) {
    return remembered(this.letters, char, () => {
      const glyph = this.font.glyphForCodePoint(char.charCodeAt(0));
      return {
        id: glyph.id,
        code: this.embed(glyph, false),
        width: glyph.advanceWidth,
      };
    });
  }

  /** Digits are left unkerned, so that they line up down a column. */
  private kern(pair: string) {
    return remembered(this.kerns, pair, () =>
      digit.test(pair)
        ? 0
        : this.kerning(this.letter(pair[0]).id, this.letter(pair[1]).id)
            .advance,
    );
  }

  private layout(text: string, rightToLeft: boolean): Run {
    if (this.shapePlainArabic && rightToLeft && plainArabic.test(text)) {
      return this.shapePlainArabic(text);
    }
    // With no Latin ligatures, every reader finds "fi" in a serial or a name.
    const liga = this.script === 'arab';
    // The tables for marks are slow to read, so they wait for the first mark.
    const marked = [...text].some(isCombining);
    const features = {liga, mark: marked, mkmk: marked};
    const direction = rightToLeft ? 'rtl' : 'ltr';
    return this.font.layout(text, features, this.script, null, direction);
  }

  private encode(text: string, rightToLeft: boolean, traced: boolean): Shaped {
    const run = this.layout(text, rightToLeft);
    const shaped = {face: this, width: 0, show: '', outlines: ''};
    let drawnTo = 0;
    const moveTo = (x: number) => {
      shaped.show += x === drawnTo ? '' : `${drawnTo - x} `;
    };
    run.glyphs.forEach((glyph, index) => {
      const {xAdvance, xOffset, yOffset} = run.positions[index];
      const x = shaped.width + xOffset;
      if (traced || isDrawnAsPath(glyph)) {
        const path = remembered(this.paths, glyph.id, () => pathOf(glyph));
        shaped.outlines += `q 1 0 0 1 ${x} ${yOffset} cm ${path} Q `;
      } else if (xAdvance > 0 || glyph.codePoints[0] !== space) {
        const code = remembered(
          this.codes,
          glyph,
          () => `<${this.embed(glyph, rightToLeft)}>`,
        );
        moveTo(x);
        shaped.show +=
          yOffset === 0 ? code : `]TJ ${yOffset / 1000} Ts[${code}]TJ 0 Ts[`;
        drawnTo = x + glyph.advanceWidth;
      }
      shaped.width += xAdvance;
    });
    moveTo(shaped.width);
    shaped.show = shaped.show.replace(/></g, '');
    return shaped;
  }

  private embed(glyph: Glyph, rightToLeft: boolean) {
    const {subset, widths, unicode} = this.embedded;
    const number = subset.includeGlyph(glyph.id);
    widths[number] ??= glyph.advanceWidth;
    // Readers reverse Arabic letter by letter, inside a ligature too.
    unicode[number] ??= rightToLeft
      ? [...glyph.codePoints].reverse()
      : glyph.codePoints;
    return number.toString(16).padStart(4, '0');
  }
}
