/**
 * The part of pdfkit's browser build that the reports use; the package ships no
 * types. Members with an underscore are private to it, so its version is pinned
 * and the layout test fails if an upgrade moves them.
 */
declare module 'pdfkit' {
  import type {Font, Subset} from 'fontkit';

  /** A plain string is written as a PDF name, a `String` object as text. */
  type Dictionary = Record<string, unknown>;

  export interface PDFReference {
    id: number;
    data: Dictionary;
    offset: number;
    end(stream?: Uint8Array): void;
  }

  export interface EmbeddedFont {
    id: string;
    subset: Subset;
    /** Both by the glyph's number within the subset. */
    widths: number[];
    unicode: number[][];
    ref(): PDFReference;
  }

  export interface PDFOutline {
    addItem(
      title: string,
      options: {pageNumber: number; top: number; fit: boolean},
    ): PDFOutline;
  }

  export class PDFDocument {
    constructor(options: {
      size: [number, number];
      margin: number;
      font: null;
      compress: boolean;
      autoFirstPage: boolean;
      pdfVersion: '1.7';
      subset: 'PDF/A-3b';
      lang: string;
      displayTitle: boolean;
      info: {Title: string; Creator: string; CreationDate: Date};
    });
    page: {
      content: PDFReference;
      dictionary: PDFReference;
      resources: PDFReference;
    };
    outline: PDFOutline;
    ref(data?: Dictionary): PDFReference;
    font(font: Font): this;
    addPage(): this;
    addContent(operators: Uint8Array): this;
    addNamedEmbeddedFile(name: string, file: PDFReference): void;
    flushPages(): void;
    end(): void;
    /** Receives the output; `null` ends it. */
    push(chunk: Uint8Array | null): boolean;
    _font: EmbeddedFont;
    _root: PDFReference;
    _offset: number;
    _write(line: string): void;
    _refEnd(ref: PDFReference): void;
  }
}
