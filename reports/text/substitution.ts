import type {Font} from 'fontkit';
import {covered, lookupsOf, tableOf} from './fontTables';
import type {Coverage, LazyList, Lookup} from './fontTables';
import {remembered} from './remembered';

/** A glyph, and the characters that it stands for. */
export interface Letter {
  id: number;
  text: string;
}

interface Subtable {
  coverage?: Coverage;
  deltaGlyphID?: number;
  substitute?: LazyList<number>;
  ligatureSets: LazyList<{glyph: number; components: number[]}[]>;
  backtrackCoverage: Coverage[];
  inputCoverage: Coverage[];
  lookaheadCoverage: Coverage[];
  lookupRecords: {lookupListIndex: number}[];
}

/** Changes `word` at `at` if it can, and says whether it did. */
type Rule = (word: Letter[], at: number, place: number) => boolean;
/** One lookup: applies the first of its rules that fits the glyph at `at`. */
export type Substitution = (word: Letter[], at: number) => void;

const single =
  ({substitute, deltaGlyphID = 0}: Subtable): Rule =>
  (word, at, place) => {
    word[at].id =
      substitute?.get(place) ?? (word[at].id + deltaGlyphID) & 0xffff;
    return true;
  };

const ligature =
  ({ligatureSets}: Subtable): Rule =>
  (word, at, place) => {
    const found = ligatureSets
      .get(place)
      .find(({components}) =>
        components.every((id, index) => word[at + 1 + index]?.id === id),
      );
    if (found) {
      const joined = word.splice(at + 1, found.components.length);
      word[at] = {
        id: found.glyph,
        text: word[at].text + joined.map(({text}) => text).join(''),
      };
    }
    return !!found;
  };

const inContext = (
  {backtrackCoverage, lookaheadCoverage}: Subtable,
  substitute: Substitution,
): Rule => {
  const before = backtrackCoverage.map(covered);
  const after = lookaheadCoverage.map(covered);
  return (word, at) => {
    const fits =
      before.every((glyphs, index) => glyphs.has(word[at - 1 - index]?.id)) &&
      after.every((glyphs, index) => glyphs.has(word[at + 1 + index]?.id));
    if (fits) {
      substitute(word, at);
    }
    return fits;
  };
};

/**
 * The font's lookups for these features, in order. Only the kinds that our
 * Arabic fonts use are read: one glyph for another, a ligature, and one glyph
 * in context.
 */
export const readSubstitutions = (font: Font, features: readonly string[]) => {
  const table = tableOf<Subtable>(font, 'GSUB');
  const kinds: Record<number, (subtable: Subtable) => Rule> = {
    1: single,
    4: ligature,
    6: subtable =>
      inContext(
        subtable,
        compile(
          table.lookupList.get(subtable.lookupRecords[0].lookupListIndex),
        ),
      ),
  };
  const compile = ({lookupType, subTables}: Lookup<Subtable>): Substitution => {
    const byGlyph = new Map<number, [Rule, number][]>();
    for (const subtable of subTables) {
      const rule = kinds[lookupType](subtable);
      covered(subtable.coverage ?? subtable.inputCoverage[0]).forEach(
        (place, glyph) =>
          remembered(byGlyph, glyph, () => []).push([rule, place]),
      );
    }
    return (word, at) =>
      byGlyph.get(word[at].id)?.some(([rule, place]) => rule(word, at, place));
  };
  return lookupsOf(table, 'arab', features).map(compile);
};
