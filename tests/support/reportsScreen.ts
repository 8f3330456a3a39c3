import {bytesOfDataUri, plainDarkroom} from '../../stand-ins/pictures';
import {jobFolder} from '../../store/jobs';
import {launch, press} from './app';
import {buildJob, openJob} from './jobs';

const at = '2027-01-06T14:00:00+03:00';
export const jobId = '3fa91c2e-0000-4000-8000-000000000000';
export const photo = {
  id: 'photo-1',
  pointId: 'point-1',
  fileUri: 'photos/1.jpg',
  phase: 'installed',
};

/** Starts the app, and walks to the Reports screen of a job with one camera linked. */
export const openReports = async (parts = {}, options = {}) => {
  const launched = await launch(options);
  const {files} = launched;
  await openJob(
    launched,
    buildJob(2, {
      job: {id: jobId},
      handovers: [
        {
          id: 'h1',
          pointId: 'point-1',
          deviceSerial: 'K12345678',
          deviceIp: '192.168.1.21',
          source: 'typed',
          at,
        },
      ],
      ...parts,
    }),
  );
  await files.writeBytes(
    `${jobFolder(files, jobId)}/${photo.fileUri}`,
    bytesOfDataUri(plainDarkroom(files).scene(0)),
  );
  await press('Reports');
  return launched;
};

export const stored = ({store}) => store.getState().jobs.open[jobId];
