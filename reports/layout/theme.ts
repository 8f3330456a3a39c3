/** The look of both reports. Lengths are in points, on A4. */

export const sheet = {
  width: 595.28,
  height: 841.89,
  margin: 42,
  top: 58,
  bottom: 778,
} as const;

export const bodyWidth = sheet.width - 2 * sheet.margin;

/** As PDF operands: red, green and blue from 0 to 1. */
export const colours = {
  ink: '.09 .12 .17',
  muted: '.33 .37 .43',
  accent: '.07 .2 .36',
  rule: '.78 .81 .85',
  panel: '.94 .95 .97',
  stamp: '.91 .92 .94',
  good: '.07 .41 .22',
  caution: '.56 .35 0',
  bad: '.69 .13 .11',
  pen: '.05 .13 .45',
} as const;

export type Colour = keyof typeof colours;

export interface TextStyle {
  size: number;
  bold?: boolean;
  colour?: Colour;
}

export const styles = {
  coverTitle: {size: 30, bold: true, colour: 'accent'},
  title: {size: 22, bold: true, colour: 'accent'},
  figure: {size: 17, bold: true},
  heading: {size: 12.5, bold: true, colour: 'accent'},
  subheading: {size: 10.5, bold: true},
  body: {size: 9.5},
  strong: {size: 9.5, bold: true},
  label: {size: 8.5, colour: 'muted'},
  cell: {size: 8.5},
  cellStrong: {size: 8.5, bold: true},
  columnTitle: {size: 7.5, bold: true, colour: 'accent'},
  small: {size: 7.5, colour: 'muted'},
} as const satisfies Record<string, TextStyle>;

/** Line height over font size. Arabic reaches higher and lower. */
export const leading = (rightToLeft: boolean) => (rightToLeft ? 1.55 : 1.38);
