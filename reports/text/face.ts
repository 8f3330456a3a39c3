import type {Font, Glyph, GlyphRun} from 'fontkit';
import type {EmbeddedFont} from 'pdfkit';
import {isCombining} from './characters';
import {pathOf} from './glyphPath';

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

const remembered = <Key, Value>(
  memo: Map<Key, Value>,
  key: Key,
  make: () => Value,
) => {
  let value = memo.get(key);
  if (value === undefined) {
    value = make();
    memo.set(key, value);
  }
  return value;
};

/** Vowel marks as text would break a word apart for search and copy. */
const isDrawnAsPath = ({codePoints}: Glyph) =>
  codePoints.every(code => isCombining(String.fromCharCode(code)));

/** One font within one document. All four have 1,000 units to the em. */
export class Face {
  private readonly words = new Map<string, Shaped>();
  private readonly letters = new Map<string, {code: string; width: number}>();
  private readonly kerning = new Map<string, number>();
  private readonly paths = new Map<number, string>();

  constructor(
    private readonly font: Font,
    private readonly script: 'arab' | 'latn',
    readonly embedded: EmbeddedFont,
  ) {}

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
        : this.encode(this.layout(text, rightToLeft), isDrawnAsPath),
    );
  }

  /** Wholly as paths, which search and copy pass over. */
  trace(text: string, rightToLeft: boolean): Shaped {
    return this.encode(this.layout(text, rightToLeft), () => true);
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
      return {code: this.embed(glyph, false), width: glyph.advanceWidth};
    });
  }

  /** Digits are left unkerned, so that they line up down a column. */
  private kern(pair: string) {
    return remembered(this.kerning, pair, () =>
      digit.test(pair)
        ? 0
        : this.layout(pair, false).advanceWidth -
          this.letter(pair[0]).width -
          this.letter(pair[1]).width,
    );
  }

  private layout(text: string, rightToLeft: boolean) {
    // With no Latin ligatures, every reader finds "fi" in a serial or a name.
    const features = {liga: this.script === 'arab'};
    const direction = rightToLeft ? 'rtl' : 'ltr';
    return this.font.layout(text, features, this.script, null, direction);
  }

  private encode(run: GlyphRun, asPath: (glyph: Glyph) => boolean): Shaped {
    const shaped = {face: this, width: 0, show: '', outlines: ''};
    let drawnTo = 0;
    const moveTo = (x: number) => {
      shaped.show += x === drawnTo ? '' : `${drawnTo - x} `;
    };
    run.glyphs.forEach((glyph, index) => {
      const {xAdvance, xOffset, yOffset} = run.positions[index];
      const x = shaped.width + xOffset;
      if (asPath(glyph)) {
        const path = remembered(this.paths, glyph.id, () => pathOf(glyph));
        shaped.outlines += `q 1 0 0 1 ${x} ${yOffset} cm ${path} Q `;
      } else if (xAdvance > 0 || glyph.codePoints[0] !== space) {
        const code = `<${this.embed(glyph, run.direction === 'rtl')}>`;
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
