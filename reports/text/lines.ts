import {arabicScript, directionMarks, isCombining} from './characters';
import {direct, visualOrder, type Directed} from './direction';
import type {Face, Shaped} from './face';
import {drawable, type Family} from './family';

/** One line, ready to draw at any size. Lengths are in thousandths of an em. */
export interface Line {
  width: number;
  /** PDF text operators for a font size of 1. */
  show: string;
  outlines: string;
  hasArabic: boolean;
  /** Its paragraph's direction. */
  rightToLeft: boolean;
}

interface Piece {
  shaped: Shaped;
  level: number;
}

/** No line holds more, and shaping a longer word at once gets slow. */
const longestWord = 256;
const joiners = /[\u200c\u200d]/g;
const wordsAndSpaces = / +|[^ ]+/g;
const arabicWordOrGap = /^[ \u0621-\u064a]+$/;
const goodBreak = /[-_/.,:\u00a0]/;

const widthOf = (pieces: Piece[]) =>
  pieces.reduce((sum, {shaped}) => sum + shaped.width, 0);

const shapePiece = (
  text: string,
  face: Face,
  level: number,
  latin: boolean,
) => {
  const drawn = text.replace(directionMarks, '').replace(/\u00a0/g, ' ');
  return {
    shaped: face.shape(
      latin ? drawn.replace(joiners, '') : drawn,
      level % 2 === 1,
    ),
    level,
  };
};

/** Splits `[start, end)` wherever the direction or the face changes. */
const piecesOf = (
  {text, levels}: Directed,
  {latin, arabic}: Family,
  start: number,
  end: number,
): Piece[] => {
  if (!levels || !arabic) {
    return [shapePiece(text.slice(start, end), latin, 0, true)];
  }
  // Nearly every piece of an Arabic note, so it skips the walk below.
  const whole = text.slice(start, end);
  if (
    levels[start] === 1 &&
    levels[end - 1] === 1 &&
    arabicWordOrGap.test(whole)
  ) {
    return [{shaped: arabic.shape(whole, true), level: 1}];
  }
  const faceAt = (at: number) => {
    const char = text[at];
    const amongArabic =
      levels[at] % 2 === 1 &&
      (char <= '~' || char === '\u200c' || char === '\u200d');
    return amongArabic || arabicScript.test(char) ? arabic : latin;
  };
  const pieces: Piece[] = [];
  for (let from = start, to = start; from < end; from = to) {
    const face = faceAt(from);
    do {
      to++;
    } while (to < end && levels[to] === levels[from] && faceAt(to) === face);
    pieces.push(
      shapePiece(text.slice(from, to), face, levels[from], face === latin),
    );
  }
  return pieces;
};

const assemble = (
  pieces: Piece[],
  {text, levels, rightToLeft}: Directed,
): Line => {
  const line = {
    width: 0,
    show: '',
    outlines: '',
    hasArabic: !!levels && arabicScript.test(text),
    rightToLeft,
  };
  let current: Face | undefined;
  for (const {shaped} of levels ? visualOrder(pieces) : pieces) {
    if (shaped.show && shaped.face !== current) {
      line.show += `${current ? ']TJ' : ''}/${shaped.face.embedded.id} 1 Tf[`;
      current = shaped.face;
    }
    line.show += shaped.show;
    if (shaped.outlines) {
      line.outlines += `q 1 0 0 1 ${line.width} 0 cm ${shaped.outlines}Q `;
    }
    line.width += shaped.width;
  }
  line.show += current ? ']TJ' : '';
  return line;
};

/** Where to cut a word that is longer than a line: after punctuation if there is some. */
const cutWord = (
  text: string,
  start: number,
  end: number,
  measure: (from: number, to: number) => number,
  width: number,
) => {
  const last = Math.min(end, start + longestWord);
  let cut = start + 1;
  let estimate = measure(start, cut);
  while (cut < last && (estimate += measure(cut, cut + 1)) <= width) {
    cut++;
  }
  while (cut > start + 1 && measure(start, cut) > width) {
    cut--;
  }
  if (cut === end) {
    return cut;
  }
  const nearby = [...Array(Math.min(12, (cut - start) >> 1)).keys()].map(
    back => cut - back,
  );
  return (
    nearby.find(at => goodBreak.test(text[at - 1])) ??
    nearby.find(at => !isCombining(text[at])) ??
    cut
  );
};

function* wrapParagraph(paragraph: Directed, family: Family, width: number) {
  const {text} = paragraph;
  const shape = (from: number, to: number) =>
    piecesOf(paragraph, family, from, to);
  const measure = (from: number, to: number) => widthOf(shape(from, to));
  let line: Piece[] = [];
  let gap: Piece[] = [];
  let used = 0;
  let end = 0;
  for (const token of text.match(wordsAndSpaces) ?? []) {
    let start = end;
    end += token.length;
    if (token[0] === ' ') {
      gap = shape(start, Math.min(end, start + longestWord));
      continue;
    }
    let word = token.length <= longestWord ? shape(start, end) : undefined;
    const reach = word ? used + widthOf(gap) + widthOf(word) : Infinity;
    if (word && reach <= width) {
      line.push(...gap, ...word);
      used = reach;
      continue;
    }
    if (line.length > 0) {
      yield assemble(line, paragraph);
    }
    while (!word || widthOf(word) > width) {
      const cut = cutWord(text, start, end, measure, width);
      word = shape(start, cut);
      if (cut === end) {
        break;
      }
      yield assemble(word, paragraph);
      [start, word] = [cut, undefined];
    }
    line = word;
    used = widthOf(word);
  }
  yield assemble(line, paragraph);
}

/** Breaks text into lines no wider than `width`, one at a time. */
export function* wrapText(
  text: string,
  family: Family,
  width: number,
  inArabicReport: boolean,
): Generator<Line> {
  const paragraphs = text.replace(/\n\s*\n/g, '\n\n').split(/[\n\u2028\u2029]/);
  for (const paragraph of paragraphs) {
    const directed = direct(drawable(paragraph, family), inArabicReport);
    yield* wrapParagraph(directed, family, width);
  }
}
