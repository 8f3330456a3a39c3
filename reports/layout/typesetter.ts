import type {Pace} from '../pace';
import type {Families} from '../text/family';
import {wrapText, type Line} from '../text/lines';
import {remembered} from '../text/remembered';
import type {Canvas} from './canvas';
import {leading, type TextStyle} from './theme';

export interface Text extends TextStyle {
  text: string;
  /** An identifier: it gets smaller before it breaks. */
  whole?: boolean;
}

export interface SetLine {
  line: Line;
  style: TextStyle;
  height: number;
  /** Part of a text too long for its width. */
  wraps: boolean;
}

/** With `reading`, a long text in the other direction starts from its own side. */
export type Alignment = 'start' | 'end' | 'reading';

export const styled = (text: string, style: TextStyle): Text => ({
  ...style,
  text,
});

export const heightOf = (lines: readonly SetLine[]) =>
  lines.reduce((sum, {height}) => sum + height, 0);

const smallestSize = 6;
/** Cells, captions and headings, which are measured before they are set and often repeat. */
const shortText = 120;
const keptTexts = 5000;

/** Turns styled text into lines, and draws them. */
export class Typesetter {
  /** How much text has been set, for progress. */
  characters = 0;
  private readonly unwrapped = new Map<string, Line[]>();

  constructor(
    readonly families: Families,
    readonly rightToLeft: boolean,
    private readonly pace: Pace,
  ) {}

  /** The width of its longest paragraph, unwrapped. */
  measure(text: Text) {
    let widest = 0;
    for (const line of this.wrap(text, Infinity)) {
      widest = Math.max(widest, line.width);
    }
    return (widest * text.size) / 1000;
  }

  /** The width at which no identifier and no word has to break. */
  async leastWidth(texts: readonly Text[]) {
    let widest = 0;
    for (const text of texts) {
      for (const part of text.whole ? [text.text] : text.text.split(/[ \n]/)) {
        widest = Math.max(widest, this.measure({...text, text: part}));
      }
      if (this.pace.due) {
        await this.pace.step();
      }
    }
    return widest;
  }

  /** The texts one below another, wrapped to `width`. */
  async set(texts: readonly Text[], width: number) {
    const lines: SetLine[] = [];
    for (const text of texts) {
      const height = text.size * leading(this.rightToLeft);
      const style = text.whole ? this.shrunk(text, width) : text;
      const own: Line[] = [];
      for (const line of this.wrap(style, width)) {
        own.push(line);
        if (this.pace.due) {
          await this.pace.step();
        }
      }
      const wraps = own.length > text.text.split('\n').length;
      own.forEach(line => lines.push({line, style, height, wraps}));
      this.characters += text.text.length;
    }
    return lines;
  }

  draw(
    canvas: Canvas,
    lines: readonly SetLine[],
    {x, y, width}: {x: number; y: number; width: number},
    alignment: Alignment = 'start',
  ) {
    let top = y;
    for (const {line, style, height, wraps} of lines) {
      const atEnd =
        alignment === 'end' ||
        (alignment === 'reading' &&
          wraps &&
          line.rightToLeft !== this.rightToLeft);
      const indent = atEnd ? width - (line.width * style.size) / 1000 : 0;
      const baseline = top + height / 2 + 0.33 * style.size;
      canvas.text(
        line,
        x + indent,
        baseline,
        style.size,
        style.colour ?? 'ink',
      );
      top += height;
    }
  }

  private shrunk(text: Text, width: number): Text {
    const fitting =
      Math.floor((10 * text.size * width) / this.measure(text)) / 10;
    return fitting < text.size && fitting >= smallestSize
      ? {...text, size: fitting}
      : text;
  }

  private wrap({text, size, bold}: Text, width: number) {
    const family = this.families[bold ? 'bold' : 'regular'];
    const room = (1000 * width) / size;
    if (text.length <= shortText) {
      if (this.unwrapped.size > keptTexts) {
        this.unwrapped.clear();
      }
      const lines = remembered(
        this.unwrapped,
        (bold ? 'b' : 'r') + text,
        () => [...wrapText(text, family, Infinity, this.rightToLeft)],
      );
      if (lines.every(line => line.width <= room)) {
        return lines;
      }
    }
    return wrapText(text, family, room, this.rightToLeft);
  }
}
