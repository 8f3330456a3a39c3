import {newId} from '../domain/ids';
import type {Company} from '../domain/job';
import type {Files} from '../platform/files';
import {settingsChanged} from './settings';
import type {Thunk} from './store';
import {tidyUp} from './tidyUp';

const folder = 'logos';
const logoQuality = {maxSide: 600, quality: 92};

export const logoPath = (files: Files, logoUri: string) =>
  `${files.dataDir}/${logoUri}`;

/** Each logo has a name of its own, since a phone caches a picture by its path. */
export const importLogo =
  (source: string): Thunk<Promise<string>> =>
  async (_dispatch, _getState, {platform: {files, pictures}}) => {
    const logoUri = `${folder}/${newId()}.jpg`;
    await pictures.shrink(source, logoPath(files, logoUri), logoQuality);
    return logoUri;
  };

/** Rejects, with the earlier details back in place, unless the phone stored the new ones. */
export const saveCompany =
  (company: Company): Thunk<Promise<void>> =>
  async (dispatch, getState, {preferenceStorage}) => {
    const earlier = getState().settings.company;
    dispatch(settingsChanged({company}));
    if (!(await preferenceStorage.flush())) {
      dispatch(settingsChanged({company: earlier}));
      throw new Error('The company details were not stored.');
    }
  };

/** Does nothing while the stored settings may name a logo other than the one in memory. */
export const removeUnusedLogos =
  (): Thunk<Promise<void>> =>
  async (_, getState, {platform: {files}, preferenceStorage}) => {
    const names = await files.list(logoPath(files, folder)).catch(() => []);
    if (await preferenceStorage.flush()) {
      const {logoUri} = getState().settings.company;
      for (const uri of names.map(name => `${folder}/${name}`)) {
        if (uri !== logoUri) {
          await tidyUp(files.remove(logoPath(files, uri)));
        }
      }
    }
  };
