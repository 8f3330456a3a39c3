import {createSite} from '../../stand-ins/site/site';
import {launch, pass, press, type} from './app';

/** Scans a site of `devices`, and goes from the row with `rowText` to its network settings. */
export const openNetworkSettings = async (devices, rowText, options = {}) => {
  const app = await launch({site: createSite({devices}), ...options});
  await press('Scan');
  await pass(9000);
  await press(rowText);
  await press('Change network settings');
  app.site.sent.length = 0;
  return app;
};

export const review = async fields => {
  for (const [label, text] of Object.entries(fields)) {
    await type(label, text);
  }
  await press('Review');
};
