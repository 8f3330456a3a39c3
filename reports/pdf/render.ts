import type {FontLoader} from '../../platform/fonts';
import {isRightToLeft} from '../../domain/language';
import {picturesOf, type Frozen} from '../content/freeze';
import type {Content} from '../content/schema';
import {acceptancePages} from '../documents/acceptance';
import {marginsOf, stampPage} from '../documents/margins';
import {surveyPages} from '../documents/survey';
import {Flow} from '../layout/flow';
import {Typesetter} from '../layout/typesetter';
import type {Pace} from '../pace';
import type {PictureSource} from '../photos/openPicture';
import {arabicScript} from '../text/characters';
import {loadFamilies} from '../text/family';
import {wordingIn} from '../wording';
import type {Output} from './output';
import {PdfFile} from './pdfFile';
import type {Stamp} from './recordHead';

export interface Printable extends Frozen<Content> {
  stamp: Stamp;
  /** One for each of `picturesOf(content)`. */
  sources: readonly PictureSource[];
}

/** The same content and stamp give the same bytes on every host. */
export const render = async (
  record: Printable,
  loadFont: FontLoader,
  output: Output,
  pace: Pace,
) => {
  const {content, stamp, sources} = record;
  const words = wordingIn(content.language);
  const title = words.say(`title.${content.type}`);
  const pdf = new PdfFile(content, `${title} ${content.reportId}`, output);
  await pace.step(0);

  await pdf.attach(record, stamp);
  const picturesShare = Math.min(0.5, sources.length / 200);
  for (const [index, picture] of picturesOf(content).entries()) {
    await pdf.embed(picture, sources[index]);
    await pace.step((picturesShare * (index + 1)) / sources.length);
  }

  const text = JSON.stringify(content);
  const families = await loadFamilies(
    pdf.doc,
    loadFont,
    arabicScript.test(text),
  );
  const type = new Typesetter(families, isRightToLeft(content.language), pace);
  const flow = new Flow(type, async page => {
    stampPage(page, stamp, type, words);
    await pdf.addPage(page);
    const textDone = Math.min(1, type.characters / text.length);
    await pace.step(picturesShare + (0.9 - picturesShare) * textDone);
  });
  await (content.type === 'acceptance'
    ? acceptancePages(flow, words, content)
    : surveyPages(flow, words, content));
  await flow.endPage();

  const margins = await marginsOf(record, stamp, type, words);
  for (let index = 0; index < pdf.pageCount; index++) {
    await pdf.addMargins(index, await margins(index + 1, pdf.pageCount));
    await pace.step();
  }
  await pace.step(0.95);
  const faces = Object.values(families).flatMap(({latin, arabic}) =>
    arabic ? [latin, arabic] : [latin],
  );
  await pdf.end(faces, flow.bookmarks);
  await pace.step();
};
