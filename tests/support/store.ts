import type {Files} from '../../platform/files';
import {createMemoryFiles} from '../../stand-ins/files';
import {createPhoneState, createStandInPhone} from '../../stand-ins/phone';
import {plainDarkroom} from '../../stand-ins/pictures';
import {saveJobIndex} from '../../store/jobs';
import {createAppStore} from '../../store/store';
import type {Backing} from '../../store/store';

/** The store alone, with no screens, once it has read the settings and the job list. */
export const startStore = async (
  files: Files = createMemoryFiles(),
  phone = createPhoneState(),
) => {
  const platform = {
    files,
    ...createStandInPhone(phone, files, plainDarkroom(files)),
  };
  const {store, loaded} = createAppStore({platform} as unknown as Backing);
  await loaded;
  await store.dispatch(saveJobIndex());
  return store;
};
