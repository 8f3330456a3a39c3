import {act} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {pass, press, type, until} from './app';

export const drawSignature = async (top = 80) => {
  const points = [40, 200, 360, 520, 680].map((x, index) => ({
    x,
    y: index % 2 ? top : 300,
  }));
  act(() => fireGestureHandler(getByGestureTestId('signature'), points));
  await pass();
};

/** From the Reports screen to its preview. */
export const openPreview = async () => {
  await until(/^Expected size/);
  await press('Preview');
  await until('Issue');
};

export const signOnScreen = async (party, name) => {
  await press(`${party}: Sign`);
  await type('Name', name);
  await drawSignature();
  await press('Save');
  await until(`${party}: On screen`);
};

/** From the preview to the issued record. */
export const issue = async () => {
  await press('Issue');
  await press('Issue');
  await until('Share');
};

/** Shares the record on show, and returns the file that left the phone. */
export const share = async ({phone}) => {
  await press('Share');
  await until('Share');
  return phone.exported.at(-1);
};
