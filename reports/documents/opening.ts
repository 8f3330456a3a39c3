/** How both reports begin: the installer, then the job. */
import type {Content} from '../content/schema';
import type {Fact} from '../layout/blocks';
import {fitted} from '../layout/canvas';
import type {Flow} from '../layout/flow';
import {bodyWidth, styles} from '../layout/theme';
import type {Wording} from '../wording';
import {identifier, written} from './parts';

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
