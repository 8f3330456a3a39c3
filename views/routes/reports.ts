import {HouseClip} from '../house-clip/HouseClip';
import {RecordView} from '../issued-record/RecordView';
import {ReportPreview} from '../report-preview/ReportPreview';
import {Reports} from '../reports/Reports';
import {AppSettings} from '../settings/AppSettings';
import {ServiceAddressForm} from '../settings/ServiceAddressForm';
import {SignatureForm} from '../signature/SignatureForm';

export const reportsRoutes = {
  Reports: {view: () => Reports},
  ReportPreview: {view: () => ReportPreview, fullScreen: true},
  SignatureForm: {view: () => SignatureForm, fullScreen: true},
  RecordView: {view: () => RecordView, fullScreen: true},
  HouseClip: {view: () => HouseClip, fullScreen: true},
  AppSettings: {view: () => AppSettings},
  ServiceAddressForm: {view: () => ServiceAddressForm, fullScreen: true},
};
