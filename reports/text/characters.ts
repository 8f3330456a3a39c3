/**
 * Character classes for layout. They come from fixed ranges and a library's
 * tables, never from the engine, whose Unicode version varies.
 */
import bidiFactory from 'bidi-js';

export const bidi = bidiFactory();

export const arabicScript =
  /[\u0600-\u06ff\u0750-\u077f\u08a0-\u08ff\ufb50-\ufdff\ufe70-\ufefc]/;

/** They steer direction, and are not drawn. */
export const directionMarks = /[\u061c\u200e\u200f\u2066-\u2069]/g;

export const noBreakSpace = '\u00a0';

export const isCombining = (char: string) =>
  bidi.getBidiCharTypeName(char) === 'NSM';
