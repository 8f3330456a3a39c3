/** What every page carries besides its body. */
import type {Frozen} from '../content/freeze';
import type {Content} from '../content/schema';
import {Canvas} from '../layout/canvas';
import {bodyWidth, sheet, styles} from '../layout/theme';
import {styled, type Typesetter} from '../layout/typesetter';
import type {Stamp} from '../pdf/recordHead';
import {value} from '../text/marking';
import {productName, type Wording} from '../wording';

const leastStampHeight = 120;

/** Pale and beneath the body, so it hides nothing, and clear of photos and signatures. */
export const stampPage = (
  page: Canvas,
  stamp: Stamp,
  {families: {bold}, rightToLeft}: Typesetter,
  {say}: Wording,
) => {
  const height = page.clearFrom - sheet.top;
  if (stamp !== 'None' && height >= leastStampHeight) {
    const word = stamp === 'Draft' ? say('stamp.draftWord') : productName;
    const arabic = stamp === 'Draft' && rightToLeft ? bold.arabic : undefined;
    page.slanted(
      (arabic ?? bold.latin).trace(word, !!arabic),
      {x: 0, y: sheet.top, width: bodyWidth, height},
      'stamp',
    );
  }
};

export const marginsOf = async (
  {content, fingerprint}: Frozen<Content>,
  stamp: Stamp,
  type: Typesetter,
  {say}: Wording,
) => {
  const small = (text: string) =>
    type.set([styled(text, styles.small)], bodyWidth);
  const runningTitle = await small(say(`title.${content.type}`));
  const identity = await small(
    `${value(content.reportId)} · ${value(content.issuedAt)}`,
  );
  const label = say('footer.fingerprint');
  const hashLabel = await small(label);
  const hash = await small(fingerprint);
  const hashStart = type.measure(styled(label, styles.small)) + 6;
  const notice = await type.set(
    {
      None: [],
      Watermark: [
        styled(
          say('stamp.watermark', {product: value(productName)}),
          styles.columnTitle,
        ),
      ],
      Draft: [
        styled(say('stamp.draft'), {...styles.columnTitle, colour: 'bad'}),
      ],
    }[stamp],
    bodyWidth,
  );
  const at = (y: number) => ({x: 0, y, width: bodyWidth});
  const [head, foot] = [30, sheet.bottom + 14];

  return async (page: number, pages: number) => {
    const canvas = new Canvas(type.rightToLeft);
    type.draw(canvas, page > 1 ? runningTitle : [], at(head));
    type.draw(canvas, notice, at(head), 'end');
    canvas.rule(0, foot, bodyWidth, 'rule');
    type.draw(canvas, identity, at(foot + 4));
    type.draw(
      canvas,
      await small(say('footer.page', {page, pages})),
      at(foot + 4),
      'end',
    );
    type.draw(canvas, hashLabel, at(foot + 15));
    type.draw(canvas, hash, {...at(foot + 15), x: hashStart});
    return canvas;
  };
};
