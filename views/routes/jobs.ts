import {CompanyForm} from '../company/CompanyForm';
import {JobEditor} from '../job-editor/JobEditor';
import {JobOverview} from '../job-overview/JobOverview';
import {JobList} from '../jobs/JobList';
import {LibraryPicker} from '../photos/LibraryPicker';
import {PhotoCapture} from '../photos/PhotoCapture';
import {PhotoViewer} from '../photos/PhotoViewer';
import {PointEditor} from '../point-editor/PointEditor';

export const jobsRoutes = {
  JobList: {view: () => JobList},
  JobEditor: {view: () => JobEditor, fullScreen: true},
  JobOverview: {view: () => JobOverview},
  PointEditor: {view: () => PointEditor, fullScreen: true},
  PhotoCapture: {view: () => PhotoCapture, fullScreen: true},
  LibraryPicker: {view: () => LibraryPicker, fullScreen: true},
  PhotoViewer: {view: () => PhotoViewer, fullScreen: true},
  CompanyForm: {view: () => CompanyForm, fullScreen: true},
};
