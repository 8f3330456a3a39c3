/**
 * Shapes Arabic with no vowel marks, which is nearly all of it. fontkit plans
 * every feature afresh for each word; here the font's tables are read once. A
 * test holds the two to the same glyphs and positions.
 */
import type {Font, Glyph} from 'fontkit';
import type {Kern} from './kerning';
import {remembered} from './remembered';
import {readSubstitutions} from './substitution';
import type {Letter, Substitution} from './substitution';

/** Glyphs from left to right. */
export interface Run {
  glyphs: Glyph[];
  positions: {xAdvance: number; xOffset: number; yOffset: number}[];
}

export const plainArabic = /^[ -/:-@،؛؟«»\u0621-\u063a\u0641-\u064a]*$/;

const joinsBefore = new Set('آأؤإئابةتثجحخدذرزسشصضطظعغفقكلمنهوىي');
const joinsAfter = new Set('ئبتثجحخسشصضطظعغفقكلمنهىي');

const applyAll = (substitutions: Substitution[], word: Letter[]) => {
  for (const substitute of substitutions) {
    for (let at = 0; at < word.length; at++) {
      substitute(word, at);
    }
  }
};

export const plainArabicShaper = (
  font: Font,
  kerning: (first: number, second: number) => Kern,
) => {
  const read = (...features: string[]) => readSubstitutions(font, features);
  const first = read('ccmp', 'locl');
  const forms = ['isol', 'init', 'fina', 'medi'].map(form => read(form));
  const last = read('rlig', 'calt', 'liga');

  const formed = new Map<string, number>();
  const formOf = (text: string, form: number) =>
    remembered(formed, form + text, () => {
      const alone = [{id: font.glyphForCodePoint(text.charCodeAt(0)).id, text}];
      applyAll([...first, ...forms[form]], alone);
      return alone[0].id;
    });

  const glyphs = new Map<string, Glyph>();
  const glyphOf = ({id, text}: Letter) =>
    remembered(glyphs, text + id, () =>
      font.getGlyph(
        id,
        [...text].map(char => char.charCodeAt(0)),
      ),
    );

  return (text: string): Run => {
    const word: Letter[] = [];
    for (let at = 0, joined = false; at < text.length; at++) {
      const joins: boolean =
        joinsAfter.has(text[at]) && joinsBefore.has(text[at + 1]);
      word.push({
        id: formOf(text[at], (joined ? 2 : 0) + (joins ? 1 : 0)),
        text: text[at],
      });
      joined = joins;
    }
    applyAll(last, word);

    const run: Run = {glyphs: [], positions: []};
    for (let at = word.length - 1; at >= 0; at--) {
      const glyph = glyphOf(word[at]);
      const kern =
        at + 1 < word.length ? kerning(glyph.id, word[at + 1].id) : undefined;
      run.glyphs.push(glyph);
      run.positions.push({
        xAdvance: glyph.advanceWidth + (kern?.advance ?? 0),
        xOffset: kern?.offset ?? 0,
        yOffset: 0,
      });
    }
    return run;
  };
};
