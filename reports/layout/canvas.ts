import type {Picture} from '../content/schema';
import type {Shaped} from '../text/face';
import type {Line} from '../text/lines';
import {colours, sheet, type Colour} from './theme';

/** `x` runs from the margin where lines start, so Arabic mirrors by itself; `y` runs down. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const operands = (...values: number[]) =>
  values.map(number => Math.round(number * 100) / 100).join(' ');

/** By EXIF orientation: takes the stored picture's unit square to the upright one. */
const turns = {
  2: '-1 0 0 1 1 0',
  3: '-1 0 0 -1 1 1',
  4: '1 0 0 -1 0 1',
  5: '0 -1 -1 0 1 1',
  6: '0 -1 1 0 0 1',
  7: '0 1 1 0 0 0',
  8: '0 1 -1 0 1 0',
};

/** The size of a picture, upright, scaled to fit. */
export const fitted = (
  picture: Picture,
  most: Pick<Box, 'width' | 'height'>,
) => {
  const sideways = (picture.orientation ?? 1) >= 5;
  const width = sideways ? picture.height : picture.width;
  const height = sideways ? picture.width : picture.height;
  const scale = Math.min(most.width / width, most.height / height);
  return {width: width * scale, height: height * scale};
};

export const pictureName = (sha256: string) => `P${sha256}`;

/** Collects the drawing operators of one page. */
export class Canvas {
  readonly pictures = new Set<string>();
  /** No stamp goes below this. */
  clearFrom: number = sheet.bottom;
  private readonly backdrop: string[] = [];
  private readonly shapes: string[] = [];
  private readonly texts: string[] = [];
  private readonly latinTexts: string[] = [];

  constructor(readonly rightToLeft: boolean) {}

  get operators() {
    return [
      ...this.backdrop,
      ...this.shapes,
      ...this.texts,
      ...this.latinTexts,
    ].join('\n');
  }

  keepClearFrom(y: number) {
    this.clearFrom = Math.min(this.clearFrom, y);
  }

  fill(box: Box, colour: Colour) {
    const layer = colour === 'panel' ? this.backdrop : this.shapes;
    layer.push(`${colours[colour]} rg ${this.rectangle(box)} f`);
  }

  frame(box: Box, colour: Colour) {
    this.shapes.push(`${colours[colour]} RG .6 w ${this.rectangle(box)} S`);
  }

  rule(x: number, y: number, width: number, colour: Colour, weight = 0.5) {
    this.fill({x, y: y - weight / 2, width, height: weight}, colour);
  }

  text(line: Line, x: number, baseline: number, size: number, colour: Colour) {
    if (!line.show && !line.outlines) {
      return;
    }
    const left = this.left(x, (line.width * size) / 1000);
    const matrix = operands(size, 0, 0, -size, left, baseline);
    const outlines =
      line.outlines && ` q ${matrix} cm .001 0 0 .001 0 0 cm ${line.outlines}Q`;
    // Chrome's reader scrambles an identifier that is drawn in among Arabic cells.
    const pass =
      this.rightToLeft && !line.hasArabic ? this.latinTexts : this.texts;
    pass.push(
      `${colours[colour]} rg BT ${matrix} Tm${line.show} ET${outlines}`,
    );
  }

  /** Rising at 3 in 4 through the middle of `box`, as large as fits. */
  slanted({outlines, width}: Shaped, box: Box, colour: Colour) {
    const scale = Math.min(
      box.width / (0.8 * width + 600),
      box.height / (0.6 * width + 1200),
      0.15,
    );
    const centre = operands(
      this.left(box.x, box.width) + box.width / 2,
      box.y + box.height / 2,
    );
    const size = operands(1000 * scale);
    this.backdrop.push(
      `q ${colours[colour]} rg .8 -.6 -.6 -.8 ${centre} cm ${size} 0 0 ${size} 0 0 cm`,
      `.001 0 0 .001 0 0 cm 1 0 0 1 ${-width / 2} -300 cm ${outlines}Q`,
    );
  }

  picture({sha256, orientation}: Picture, {x, y, width, height}: Box) {
    const place = operands(
      width,
      0,
      0,
      -height,
      this.left(x, width),
      y + height,
    );
    const turn = orientation ? ` ${turns[orientation]} cm` : '';
    this.pictures.add(sha256);
    this.shapes.push(`q ${place} cm${turn} /${pictureName(sha256)} Do Q`);
  }

  /** Handwriting, which no language mirrors. `scale` is points to one of its units. */
  strokes(strokes: number[][], box: Box, scale: number) {
    const left = this.left(box.x, box.width);
    const paths = strokes.map(stroke => {
      const points = Array.from({length: stroke.length >> 1}, (_, index) =>
        operands(
          left + Math.min(box.width, stroke[2 * index] * scale),
          box.y + Math.min(box.height, stroke[2 * index + 1] * scale),
        ),
      );
      // The first point is given twice, so that a dot shows.
      return `${points[0]} m ${points.join(' l ')} l`;
    });
    this.shapes.push(
      `q ${colours.pen} RG 1.2 w 1 J 1 j ${paths.join('\n')} S Q`,
    );
  }

  private left(x: number, width: number) {
    return this.rightToLeft
      ? sheet.width - sheet.margin - x - width
      : sheet.margin + x;
  }

  private rectangle({x, y, width, height}: Box) {
    return `${operands(this.left(x, width), y, width, height)} re`;
  }
}
