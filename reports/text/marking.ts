/** How values and people's own text are marked within a sentence of the report. */
import {leftToRight} from '../../domain/language';
import {noBreakSpace} from './characters';

const overrides = /[\u202a-\u202e\u2066-\u2069]/g;

/** People's own text, as paragraphs. It cannot reverse what it says or what surrounds it. */
export const userText = (text: string) => text.replace(overrides, '');

const oneLine = (text: string) => userText(text).replace(/\s+/g, ' ');

/** People's own text within a sentence, in the direction of its first letter. */
export const inline = (text: string) => `\u2068${oneLine(text)}\u2069`;

/** An identifier or measurement: left to right, and on one line if it can be. */
export const value = (text: string) =>
  leftToRight(oneLine(text).replace(/ /g, noBreakSpace));
