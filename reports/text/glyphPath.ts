import type {Glyph} from 'fontkit';

/** PDF operators that fill a glyph's outline. PDF has only cubic curves. */
export const pathOf = (glyph: Glyph) => {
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
