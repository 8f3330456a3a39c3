/** The parts of a font's GSUB and GPOS tables that plain text needs, as fontkit parses them. */
import type {Font} from 'fontkit';

export type Script = 'arab' | 'latn';

export interface LazyList<Item> {
  get(index: number): Item;
}

export interface GlyphRange {
  start: number;
  end: number;
}

export interface Coverage {
  glyphs?: number[];
  rangeRecords?: GlyphRange[];
}

export interface Lookup<Subtable> {
  lookupType: number;
  subTables: Subtable[];
}

interface LayoutTable<Subtable> {
  scriptList: {
    tag: string;
    script: {defaultLangSys: {featureIndexes: number[]}};
  }[];
  featureList: {tag: string; feature: {lookupListIndexes: number[]}}[];
  lookupList: LazyList<Lookup<Subtable>>;
}

export const tableOf = <Subtable>(font: Font, name: 'GSUB' | 'GPOS') =>
  (font as unknown as Record<typeof name, LayoutTable<Subtable>>)[name];

/** The lookups behind these features, in the order that they apply. */
export const lookupsOf = <Subtable>(
  {scriptList, featureList, lookupList}: LayoutTable<Subtable>,
  script: Script,
  features: readonly string[],
) =>
  scriptList
    .find(({tag}) => tag === script)!
    .script.defaultLangSys.featureIndexes.map(index => featureList[index])
    .filter(({tag}) => features.includes(tag))
    .flatMap(({feature}) => feature.lookupListIndexes)
    .sort((a, b) => a - b)
    .map(index => lookupList.get(index));

/** Each glyph that a subtable covers, with its place in that subtable. */
export const covered = ({glyphs = [], rangeRecords = []}: Coverage) => {
  const places = new Map<number, number>();
  glyphs.forEach(glyph => places.set(glyph, places.size));
  for (const {start, end} of rangeRecords) {
    for (let glyph = start; glyph <= end; glyph++) {
      places.set(glyph, places.size);
    }
  }
  return places;
};
