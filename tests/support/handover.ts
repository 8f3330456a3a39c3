import {launch, press} from './app';
import {openJob} from './jobs';

/** Starts the app, and walks to the handover of `file`. `saved()` is the job as it now stands. */
export const openHandover = async (file, options = {}) => {
  const app = await launch(options);
  await openJob(app, file);
  await press('Handover');
  return {...app, saved: () => app.store.getState().jobs.open[file.job.id]};
};

export const linkedAt = (position: number, unit) => ({
  id: `handover-${position}`,
  pointId: `point-${position}`,
  source: 'typed',
  at: '2027-01-06T10:00:00+03:00',
  ...unit,
});
