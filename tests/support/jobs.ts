import {act} from '@testing-library/react-native';
import {addJob} from '../../store/jobs';
import {press, tab} from './app';

export {buildJob} from './buildJob';

/** Stores the job, and walks from the Jobs tab to its overview. */
export const openJob = async ({store}, file) => {
  await act(() => store.dispatch(addJob(file)));
  await tab('jobs');
  await press(file.job.customer);
};
