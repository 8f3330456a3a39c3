import {within} from '@testing-library/react-native';
import {shown} from './app';

const textOf = node =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

const cellsOf = row =>
  within(row)
    .UNSAFE_queryAllByProps({role: 'cell'})
    .filter(cell => typeof cell.type === 'string')
    .map(cell =>
      textOf(cell)
        .replace(/[\u2066-\u2069]/g, '')
        .replace(/\s/g, ' '),
    );

/** The other cells of the table row that begins with `label`. */
export const tableRow = label =>
  shown()
    .UNSAFE_queryAllByProps({role: 'row'})
    .map(cellsOf)
    .find(([first]) => first === label)
    ?.slice(1);
