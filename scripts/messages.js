/** Writes i18n/en.ts from the `messages.ts` files. */
const fs = require('node:fs');
const path = require('node:path');
const prettier = require('prettier');
const {declaredMessages, englishOf} = require('./catalogue');

const filepath = path.join(__dirname, '../i18n/en.ts');
const source = `// Written by \`npm run messages\`. Edit the messages.ts beside the screen.
export const en = ${JSON.stringify(englishOf(declaredMessages()), null, 2)};

export type Catalogue = Record<keyof typeof en, string>;
`;

prettier
  .format(source, {...require('../.prettierrc'), filepath})
  .then(formatted => fs.writeFileSync(filepath, formatted));
