/** What both reports say of their own fingerprint and attachment. */
import type {Content} from '../content/schema';
import type {Flow} from '../layout/flow';
import {styles} from '../layout/theme';
import {styled} from '../layout/typesetter';
import {drawable} from '../text/family';
import type {Wording} from '../wording';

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
