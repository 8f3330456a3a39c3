import {utf8fromString} from '@exodus/bytes/utf8.js';
import {PDFDocument, type PDFReference} from 'pdfkit';
import {productName} from '../wording';
import type {Frozen} from '../content/freeze';
import {timestampOfPrinted} from '../content/printed';
import type {Content, Picture} from '../content/schema';
import {pictureName, type Canvas} from '../layout/canvas';
import type {Bookmark} from '../layout/flow';
import {sheet} from '../layout/theme';
import {embeddedSize, type PictureSource} from '../photos/openPicture';
import {directionMarks} from '../text/characters';
import type {Face} from '../text/face';
import {joinBytes} from '../../domain/bytes';
import {type Output} from './output';
import {attachmentEntries, pictureEntries, type Stamp} from './recordHead';

const attachmentName = 'record.json';

/** pdfkit writes a plain string as a name, and only a String object as text. */
const pdfText = (text: string): unknown => Object(text);

/** Given text, pdfkit would convert it a character at a time. */
const bytesOf = (canvas: Canvas) => utf8fromString(`${canvas.operators}\n`);

const plainTitle = (title: string) =>
  title.replace(directionMarks, '').replace(/[^ -\ufffd]/g, ' ');

/**
 * The objects of one PDF/A-3b file: the attachment, the pictures, the pages,
 * then what needs every page to be known. Each goes out as soon as it is made.
 */
export class PdfFile {
  readonly doc: PDFDocument;
  private readonly pending: Uint8Array[] = [];
  private readonly pictures = new Map<string, PDFReference>();
  private readonly fonts: PDFReference;
  private readonly attachment: PDFReference;
  private readonly margins: PDFReference[] = [];
  private readonly issuedAt: Date;

  constructor(
    content: Content,
    title: string,
    private readonly output: Output,
  ) {
    const {pending} = this;
    class Collected extends PDFDocument {
      push(chunk: Uint8Array | null) {
        return !!chunk && pending.push(chunk) > 0;
      }
    }
    this.issuedAt = new Date(timestampOfPrinted(content.issuedAt));
    this.doc = new Collected({
      size: [sheet.width, sheet.height],
      margin: 0,
      font: null,
      // Deflating takes longer than laying out, and would tie the bytes to a compressor.
      compress: false,
      autoFirstPage: false,
      pdfVersion: '1.7',
      subset: 'PDF/A-3b',
      lang: content.language,
      displayTitle: true,
      info: {
        Title: plainTitle(title),
        Creator: productName,
        CreationDate: this.issuedAt,
      },
    });
    this.fonts = this.doc.ref();
    this.attachment = this.doc.ref();
  }

  get pageCount() {
    return this.margins.length;
  }

  /** Uncompressed and first, where `readRecordHead` looks for it. */
  async attach({json, fingerprint}: Frozen<Content>, stamp: Stamp) {
    const {doc} = this;
    const file = await this.stream(
      attachmentEntries({fingerprint, stamp}, this.issuedAt),
      json.length,
      () => this.output.bytes(json),
    );
    this.attachment.data = {
      Type: 'Filespec',
      AFRelationship: 'Source',
      F: pdfText(attachmentName),
      UF: pdfText(attachmentName),
      EF: {F: file},
    };
    doc.addNamedEmbeddedFile(attachmentName, this.attachment);
    doc._root.data.AF = [this.attachment];
  }

  async embed(picture: Picture, source: PictureSource) {
    const image = await this.stream(
      pictureEntries(picture),
      embeddedSize(source),
      () => this.output.picture(source),
    );
    this.pictures.set(picture.sha256, image);
  }

  /** Its margins are drawn at the end, once the pages can be counted. */
  async addPage(body: Canvas) {
    const {doc} = this;
    doc.addPage().addContent(bytesOf(body));
    const {dictionary, resources, content} = doc.page;
    const margins = doc.ref();
    this.margins.push(margins);
    dictionary.data.Contents = [content, margins];
    resources.data.Font = this.fonts;
    resources.data.XObject = Object.fromEntries(
      [...body.pictures].map(hash => [
        pictureName(hash),
        this.pictures.get(hash),
      ]),
    );
    doc.flushPages();
    await this.drain();
  }

  async addMargins(pageIndex: number, margins: Canvas) {
    this.margins[pageIndex].end(bytesOf(margins));
    await this.drain();
  }

  async end(faces: readonly Face[], bookmarks: readonly Bookmark[]) {
    let section = this.doc.outline;
    for (const {title, nested, pageNumber, top} of bookmarks) {
      const parent = nested ? section : this.doc.outline;
      const item = parent.addItem(plainTitle(title), {
        pageNumber,
        top,
        fit: false,
      });
      section = nested ? section : item;
    }
    for (const {embedded} of faces.filter(face => face.isUsed)) {
      this.fonts.data[embedded.id] = embedded.ref();
    }
    this.fonts.end();
    this.attachment.end();
    this.doc.end();
    await this.drain();
  }

  /** Frames bytes that go to the output without passing through pdfkit. */
  private async stream(
    entries: string,
    length: number,
    send: () => Promise<void>,
  ) {
    const {doc} = this;
    const ref = doc.ref();
    ref.offset = doc._offset;
    doc._write(`${ref.id} 0 obj\n<<${entries} /Length ${length}>>\nstream`);
    await this.drain();
    await send();
    doc._offset += length;
    doc._write('\nendstream\nendobj');
    doc._refEnd(ref);
    return ref;
  }

  private drain() {
    return this.output.bytes(joinBytes(this.pending.splice(0)));
  }
}
