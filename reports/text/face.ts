import type {Font, Glyph, GlyphRun} from 'fontkit';
import type {EmbeddedFont} from 'pdfkit';
import {isCombining} from './characters';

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

const pathOf = (glyph: Glyph) => {
  let [x, y] = [0, 0];
  const operators = glyph.path.commands.map(({command, args}) => {
    let points = args;
    if (command === 'quadraticCurveTo') {
      const [cx, cy, endX, endY] = args;
      points = [x + 2 * cx, y + 2 * cy, endX + 2 * cx, endY + 2 * cy]
        .map(sum => sum / 3)
        .concat(endX, endY);
    }
    [x, y] = points.slice(-2);
    const operator = {moveTo: 'm', lineTo: 'l', closePath: 'h'}[
      command as string
    ];
    return [...points.map(Math.round), operator ?? 'c'].join(' ');
  });
  return operators.length > 0 ? `${operators.join(' ')} f` : '';
};

/** Vowel marks as text would break a word apart for search and copy. */
const isDrawnAsPath = ({codePoints}: Glyph) =>
  codePoints.every(code => isCombining(String.fromCharCode(code)));

/** One font within one document. All four have 1,000 units to the em. */
export class Face {
  private readonly words = new Map<string, Shaped>();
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
    const key = (rightToLeft ? '<' : '>') + text;
    let shaped = this.words.get(key);
    if (!shaped) {
      shaped = this.encode(this.layout(text, rightToLeft), isDrawnAsPath);
      if (this.words.size >= cachedWords) {
        this.words.clear();
      }
      this.words.set(key, shaped);
    }
    return shaped;
  }

  /** Wholly as paths, which search and copy pass over. */
  trace(text: string, rightToLeft: boolean): Shaped {
    return this.encode(this.layout(text, rightToLeft), () => true);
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
        shaped.outlines += `q 1 0 0 1 ${x} ${yOffset} cm ${this.path(glyph)} Q `;
      } else if (xAdvance > 0 || glyph.codePoints[0] !== space) {
        const code = this.embed(glyph, run.direction === 'rtl');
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
    return `<${number.toString(16).padStart(4, '0')}>`;
  }

  private path(glyph: Glyph) {
    const path = this.paths.get(glyph.id) ?? pathOf(glyph);
    this.paths.set(glyph.id, path);
    return path;
  }
}
