import type {Font} from 'fontkit';
import {covered, lookupsOf, tableOf} from './fontTables';
import type {Coverage, GlyphRange, LazyList, Script} from './fontTables';

interface Pair {
  secondGlyph?: number;
  value1: {xAdvance?: number; xPlacement?: number};
}

interface Classes {
  startGlyph?: number;
  classValueArray?: number[];
  classRangeRecord?: (GlyphRange & {class: number})[];
}

type PairTable = {coverage: Coverage} & (
  | {version: 1; pairSets: LazyList<Pair[]>}
  | {
      version: 2;
      classDef1: Classes;
      classDef2: Classes;
      classRecords: LazyList<LazyList<Pair>>;
    }
);

/** How the first glyph of a pair moves. */
export interface Kern {
  advance: number;
  offset: number;
}

const classOf = (
  glyph: number,
  {startGlyph = 0, classValueArray, classRangeRecord}: Classes,
) =>
  classValueArray?.[glyph - startGlyph] ??
  classRangeRecord?.find(({start, end}) => start <= glyph && glyph <= end)
    ?.class ??
  0;

const pairIn = (
  table: PairTable,
  place: number,
  first: number,
  second: number,
) =>
  table.version === 1
    ? table.pairSets.get(place).find(pair => pair.secondGlyph === second)
    : table.classRecords
        .get(classOf(first, table.classDef1))
        .get(classOf(second, table.classDef2));

/** The font's kerning of two glyphs in reading order. */
export const readKerning = (font: Font, script: Script) => {
  const lookups = lookupsOf(
    tableOf<{extension: PairTable} | PairTable>(font, 'GPOS'),
    script,
    ['kern'],
  ).map(({subTables}) =>
    subTables
      .map(table => ('extension' in table ? table.extension : table))
      .map(table => ({table, places: covered(table.coverage)})),
  );
  return (first: number, second: number): Kern => {
    const kern = {advance: 0, offset: 0};
    for (const tables of lookups) {
      for (const {table, places} of tables) {
        const place = places.get(first);
        const pair =
          place === undefined ? undefined : pairIn(table, place, first, second);
        if (pair) {
          kern.advance += pair.value1.xAdvance ?? 0;
          kern.offset += pair.value1.xPlacement ?? 0;
          break;
        }
      }
    }
    return kern;
  };
};
