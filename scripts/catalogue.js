/** Reads the app's messages from the source, for extraction and for checks. */
const fs = require('node:fs');
const path = require('node:path');
const {buildSync} = require('esbuild');

const root = path.join(__dirname, '..');

const sourceFiles = () =>
  ['views', 'components', 'helpers'].flatMap(folder =>
    fs
      .readdirSync(path.join(root, folder), {recursive: true})
      .filter(file => /(?<!\.test)\.tsx?$/.test(file))
      .map(file => path.join(root, folder, file)),
  );

const load = file => {
  const module = {};
  const {outputFiles} = buildSync({
    entryPoints: [file],
    bundle: true,
    write: false,
    format: 'cjs',
  });
  require('node:vm').runInNewContext(outputFiles[0].text, {module});
  return module.exports;
};

/** Every message: `{file, name, key, id, defaultMessage}`, where `name` is its export. */
const declaredMessages = () =>
  sourceFiles()
    .filter(
      file =>
        path.basename(file) === 'messages.ts' && !file.includes('helpers'),
    )
    .flatMap(file =>
      Object.entries(load(file)).flatMap(([name, messages]) =>
        Object.entries(messages).map(([key, message]) => ({
          file,
          name,
          key,
          ...message,
        })),
      ),
    );

/** Those that no file reads, by a fixed key or by a template such as `kind.${…}`. */
const unusedMessages = messages => {
  const uses = sourceFiles().flatMap(file => {
    const source = fs.readFileSync(file, 'utf8');
    const imports = source.matchAll(
      /import \{(\w+)(?: as (\w+))?\} from '([^']*messages)'/g,
    );
    return [...imports].flatMap(([, name, local = name, from]) =>
      [
        ...source.matchAll(
          new RegExp(`\\b${local}(?:\\.(\\w+)|\\[([^\\]]+)\\])`, 'g'),
        ),
      ].flatMap(([, property, expression]) =>
        (property
          ? [property]
          : [...expression.matchAll(/'([^']+)'|`([^`]+)`/g)].map(
              ([, a, b]) => a ?? b,
            )
        ).map(key => ({
          file: `${path.resolve(path.dirname(file), from)}.ts`,
          key: new RegExp(`^${key.replace(/\$\{[^}]*\}/g, '[^.]+')}$`),
        })),
      ),
    );
  });
  return messages.filter(
    ({file, key}) => !uses.some(use => use.file === file && use.key.test(key)),
  );
};

const englishOf = messages =>
  Object.fromEntries(
    messages
      .map(({id, defaultMessage}) => [id, defaultMessage])
      .sort(([a], [b]) => (a < b ? -1 : 1)),
  );

module.exports = {declaredMessages, unusedMessages, englishOf};
