/** The parts that both reports word alike. */
import type {Content, Position} from '../content/schema';
import type {Fact} from '../layout/blocks';
import {fitted} from '../layout/canvas';
import type {Flow} from '../layout/flow';
import type {Captioned} from '../layout/photoGrid';
import type {Cell, Column} from '../layout/table';
import {bodyWidth, styles, type TextStyle} from '../layout/theme';
import {styled, type Text} from '../layout/typesetter';
import {drawable} from '../text/family';
import {inline, userText, value} from '../text/marking';
import type {Wording} from '../wording';

/** People's own words; nothing where there are none. */
export const written = (
  text: string | undefined,
  style: TextStyle = styles.cell,
): Text[] => (text ? [styled(userText(text), style)] : []);

export const identifier = (
  text: string | undefined,
  style: TextStyle = styles.cell,
): Text[] => (text ? [{...styled(value(text), style), whole: true}] : []);

/** Stands for a value that there is none of. */
export const blank = '—';

export const remark = (text: string): Text[] => [styled(text, styles.small)];

export const positionTitle = ({say}: Wording, {number, name}: Position) =>
  say('position.title', {number, name: inline(name)});

export const positionColumns = ({say}: Wording, share = 1): Column[] => [
  {title: say('column.number')},
  {title: say('column.position'), share, least: 84},
];

export const positionCells = ({number, name}: Position): Cell[] => [
  identifier(String(number), styles.label),
  written(name, styles.cellStrong),
];

export const locationOf = (
  {amount}: Wording,
  {location}: Position,
  style: TextStyle,
) => {
  if (!location) {
    return [];
  }
  const {lat, lon, accuracy} = location;
  const within = accuracy && ` ±${amount(accuracy.value, accuracy.unit, 0)}`;
  return identifier(
    `${lat.toFixed(6)}, ${lon.toFixed(6)}${within ?? ''}`,
    style,
  );
};

export const captioned = (words: Wording, position: Position): Captioned[] =>
  position.photos.map(picture => {
    const phase = words.say(`photo.${picture.phase}`);
    const details = [
      phase,
      picture.takenAt && value(picture.takenAt),
      value(`SHA-256 ${picture.sha256.slice(0, 8)}`),
    ];
    return {
      picture,
      caption: [
        styled(positionTitle(words, position), styles.cellStrong),
        styled(details.filter(Boolean).join(' · '), styles.small),
      ],
    };
  });

const logoRoom = {width: 130, height: 52};

/** Nothing is drawn for an installer who gave no details. */
export const letterhead = async (flow: Flow, {company}: Content) => {
  const {name, address, phone, email, logo} = company;
  const texts = [
    ...written(name, {...styles.heading, colour: 'ink'}),
    ...written(address, styles.label),
    ...identifier(phone, styles.label),
    ...identifier(email, styles.label),
  ];
  if (texts.length === 0 && !logo) {
    return;
  }
  const {page, y} = flow;
  const size = logo ? fitted(logo, logoRoom) : {width: 0, height: 0};
  if (logo) {
    page.picture(logo, {x: bodyWidth - size.width, y, ...size});
  }
  await flow.paragraph(texts, bodyWidth - size.width - 16);
  flow.y = Math.max(flow.y, flow.page === page ? y + size.height : 0) + 8;
  flow.page.rule(0, flow.y, bodyWidth, 'accent', 1.2);
  flow.y += 12;
};

const photosRemark = (
  {say}: Wording,
  {includePhotos, labelPhotosWithheld}: Content,
) => {
  if (!includePhotos) {
    return say('photos.leftOut');
  }
  return labelPhotosWithheld
    ? say('photos.withheld', {count: labelPhotosWithheld})
    : undefined;
};

export const jobFacts = (words: Wording, content: Content): Fact[] => {
  const {say} = words;
  const {job} = content;
  const {body, strong} = styles;
  return [
    [say('fact.reportId'), identifier(content.reportId, strong)],
    [say('fact.issuedAt'), identifier(content.issuedAt, body)],
    [say('fact.replaces'), identifier(content.replaces, strong)],
    [say('fact.customer'), written(job.customer, strong)],
    [say('fact.address'), written(job.address, body)],
    [say('fact.phone'), identifier(job.phone, body)],
    [say('fact.signer'), written(job.signerName, body)],
    [say('fact.technician'), written(job.technician, body)],
    [
      say('fact.recording'),
      written(say(`recording.${job.recordingMethod}`), body),
    ],
    [say('fact.plannedModel'), identifier(job.cameraModel, body)],
    [say('photos.title'), written(photosRemark(words, content), body)],
  ];
};

/** Room for the statement and the signatures, which belong on one page. */
const signingHeight = 290;

export const integrity = async (
  flow: Flow,
  {say}: Wording,
  content: Content,
) => {
  await flow.heading(say('integrity.title'));
  if (content.signatures) {
    await flow.reserve(signingHeight);
  }
  const drawn = drawable(JSON.stringify(content), flow.type.families.regular);
  await flow.paragraph([
    styled(content.statements.integrity, styles.cell),
    ...(drawn.includes('\ufffd')
      ? [styled(say('integrity.undrawn'), styles.cell)]
      : []),
  ]);
};
