import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

export const read = (path: string) => readFileSync(path, 'utf8');

export const filesUnder = (folder: string, name: RegExp) =>
  existsSync(folder)
    ? readdirSync(folder, {recursive: true, encoding: 'utf8'})
        .filter(path => name.test(path) && !path.includes('node_modules'))
        .map(path => join(folder, path))
    : [];

/** The libraries that autolinking builds into the app, with their folders. */
export const linkedLibraries = (os: 'android' | 'ios'): Map<string, string> => {
  const {dependencies} = JSON.parse(
    execFileSync(
      process.execPath,
      ['node_modules/react-native/cli.js', 'config'],
      {encoding: 'utf8'},
    ),
  );
  return new Map(
    Object.values(dependencies)
      .filter(library => library.platforms[os])
      .map(library => [library.name, library.root]),
  );
};
