import type {Picture} from '../content/schema';
import {fitted} from './canvas';
import type {Flow} from './flow';
import {bodyWidth} from './theme';
import {heightOf, type Text} from './typesetter';

export interface Captioned {
  picture: Picture;
  caption: Text[];
}

const gap = 15;
const width = (bodyWidth - gap) / 2;
/** Three rows and their captions fill a page. */
const frame = {width, height: (width * 3) / 4};

/** Two to a row, never cropped. */
export const photoGrid = async (flow: Flow, photos: readonly Captioned[]) => {
  for (let first = 0; first < photos.length; first += 2) {
    const row = [];
    for (const {picture, caption} of photos.slice(first, first + 2)) {
      row.push({picture, lines: await flow.type.set(caption, width)});
    }
    const height =
      frame.height + 4 + Math.max(...row.map(({lines}) => heightOf(lines)));
    await flow.reserve(height);
    const {page, y} = flow;
    page.keepClearFrom(y);
    row.forEach(({picture, lines}, index) => {
      const x = index * (width + gap);
      const size = fitted(picture, frame);
      page.fill({x, y, ...frame}, 'panel');
      page.picture(picture, {
        x: x + (width - size.width) / 2,
        y: y + (frame.height - size.height) / 2,
        ...size,
      });
      flow.type.draw(page, lines, {x, y: y + frame.height + 4, width});
    });
    flow.y += height + 9;
  }
};
