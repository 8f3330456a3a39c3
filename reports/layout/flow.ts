import {Canvas} from './canvas';
import {bodyWidth, sheet, styles} from './theme';
import {
  heightOf,
  styled,
  type Alignment,
  type SetLine,
  type Text,
  type Typesetter,
} from './typesetter';

export interface Bookmark {
  title: string;
  nested: boolean;
  pageNumber: number;
  top: number;
}

/** One of several texts side by side. */
export interface Strip {
  x: number;
  width: number;
  lines: SetLine[];
  alignment?: Alignment;
}

interface Heading {
  title: string;
  nested: boolean;
  lines: SetLine[];
}

const spaceAbove = ({nested}: Heading) => (nested ? 14 : 18);
const spaceBelow = 5;
/** Absorbs rounding where room was reserved exactly. */
const slack = 0.01;
/** Anything shorter moves to the next page whole. */
const splittableFrom = 160;
/** The least of a split text that is left at the foot of a page. */
const shortestPart = 48;

/** How much of something this tall must fit for it to start on this page. */
export const leastPart = (height: number) =>
  height < splittableFrom ? height : shortestPart;

/** Fills pages from top to bottom, and hands each on when it is full. */
export class Flow {
  page: Canvas;
  y: number = sheet.top;
  readonly bookmarks: Bookmark[] = [];
  private pageNumber = 0;
  private headings: Heading[] = [];

  constructor(
    readonly type: Typesetter,
    private readonly onPage: (page: Canvas) => Promise<void>,
  ) {
    this.page = new Canvas(type.rightToLeft);
  }

  async endPage() {
    await this.onPage(this.page);
    this.page = new Canvas(this.type.rightToLeft);
    this.pageNumber += 1;
    this.y = sheet.top;
  }

  /** A heading waits for what follows it, so it never ends a page. */
  async heading(title: string, nested = false) {
    const style = nested ? styles.subheading : styles.heading;
    const lines = await this.type.set([styled(title, style)], bodyWidth);
    this.headings.push({title, nested, lines});
  }

  /** Makes room for `height` at `y`, on a new page if need be, and says if it was. */
  async reserve(height: number) {
    const headings = this.headings.splice(0);
    const needed = headings.reduce(
      (sum, heading) =>
        sum + spaceAbove(heading) + heightOf(heading.lines) + spaceBelow,
      height,
    );
    const turned = this.y > sheet.top && this.y + needed > sheet.bottom + slack;
    if (turned) {
      await this.endPage();
    }
    for (const heading of headings) {
      const {title, nested, lines} = heading;
      this.y += this.y > sheet.top ? spaceAbove(heading) : 0;
      this.bookmarks.push({
        title,
        nested,
        pageNumber: this.pageNumber,
        top: this.y,
      });
      this.put(lines);
      this.y += spaceBelow;
    }
    return turned;
  }

  /** Draws at `y` and moves on. The room must have been reserved. */
  put(lines: readonly SetLine[], x = 0) {
    this.type.draw(this.page, lines, {x, y: this.y, width: bodyWidth - x});
    this.y += heightOf(lines);
  }

  /** Draws strips side by side from `y`, over as many pages as they take. */
  async pour(strips: readonly Strip[], onNewPage?: () => void) {
    const drawn = strips.map(() => 0);
    for (;;) {
      let tallest = 0;
      strips.forEach(({lines, x, width, alignment}, index) => {
        let [end, height] = [drawn[index], 0];
        while (
          end < lines.length &&
          this.y + height + lines[end].height <= sheet.bottom + slack
        ) {
          height += lines[end++].height;
        }
        const part = lines.slice(drawn[index], end);
        this.type.draw(this.page, part, {x, y: this.y, width}, alignment);
        drawn[index] = end;
        tallest = Math.max(tallest, height);
      });
      this.y += tallest;
      if (strips.every(({lines}, index) => drawn[index] === lines.length)) {
        return;
      }
      await this.endPage();
      onNewPage?.();
    }
  }

  async paragraph(texts: readonly Text[], width = bodyWidth) {
    const lines = await this.type.set(texts, width);
    await this.reserve(leastPart(heightOf(lines)));
    await this.pour([{x: 0, width, lines}]);
  }
}
