import {AcceptanceSheet} from './acceptance/AcceptanceSheet';
import {DefectForm} from './acceptance/DefectForm';
import {ChangeNetwork} from './change-network/ChangeNetwork';
import {CompanyForm} from './company/CompanyForm';
import {DeviceDetail} from './device-detail/DeviceDetail';
import {DeviceSignIn} from './device-sign-in/DeviceSignIn';
import {DevicePicker} from './equipment/DevicePicker';
import {EquipmentForm} from './equipment/EquipmentForm';
import {EquipmentList} from './equipment/EquipmentList';
import {HandoverList} from './handover/HandoverList';
import {HouseClip} from './house-clip/HouseClip';
import {RecordView} from './issued-record/RecordView';
import {JobEditor} from './job-editor/JobEditor';
import {JobOverview} from './job-overview/JobOverview';
import {JobList} from './jobs/JobList';
import {LabelScanner} from './label-scanner/LabelScanner';
import {LinkDevices} from './link-device/LinkDevices';
import {LinkMeasurement} from './link-measurement/LinkMeasurement';
import {LibraryPicker} from './photos/LibraryPicker';
import {PhotoCapture} from './photos/PhotoCapture';
import {PhotoViewer} from './photos/PhotoViewer';
import {PointEditor} from './point-editor/PointEditor';
import {PortChecker} from './port-checker/PortChecker';
import {PositionHandover} from './position-handover/PositionHandover';
import {ReasonForm} from './position-handover/ReasonForm';
import {ReportPreview} from './report-preview/ReportPreview';
import {Reports} from './reports/Reports';
import {Scanner} from './scanner/Scanner';
import {AppSettings} from './settings/AppSettings';
import {ServiceAddressForm} from './settings/ServiceAddressForm';
import {SignatureForm} from './signature/SignatureForm';
import {LineFiguresForm} from './site-measurement/LineFiguresForm';
import {SiteMeasurement} from './site-measurement/SiteMeasurement';
import {CameraGroupForm} from './storage/CameraGroupForm';
import {StorageCalculator} from './storage/StorageCalculator';
import {Tools} from './tools/Tools';
import {WarrantyLookup} from './warranty/WarrantyLookup';
import {WebInterface} from './web-interface/WebInterface';

/** Every screen, by the name that `push` takes. */
export const routes = {
  // Scanner
  Scanner: {view: () => Scanner},
  DeviceDetail: {view: () => DeviceDetail},
  DeviceSignIn: {view: () => DeviceSignIn, fullScreen: true},
  WebInterface: {view: () => WebInterface, fullScreen: true},

  // Jobs and positions
  JobList: {view: () => JobList},
  JobEditor: {view: () => JobEditor, fullScreen: true},
  JobOverview: {view: () => JobOverview},
  PointEditor: {view: () => PointEditor, fullScreen: true},
  PhotoCapture: {view: () => PhotoCapture, fullScreen: true},
  LibraryPicker: {view: () => LibraryPicker, fullScreen: true},
  PhotoViewer: {view: () => PhotoViewer, fullScreen: true},
  CompanyForm: {view: () => CompanyForm, fullScreen: true},

  // Handover
  HandoverList: {view: () => HandoverList},
  PositionHandover: {view: () => PositionHandover},
  ReasonForm: {view: () => ReasonForm, fullScreen: true},
  LinkDevices: {view: () => LinkDevices, fullScreen: true},
  LabelScanner: {view: () => LabelScanner, fullScreen: true},
  EquipmentList: {view: () => EquipmentList},
  EquipmentForm: {view: () => EquipmentForm, fullScreen: true},
  DevicePicker: {view: () => DevicePicker, fullScreen: true},
  AcceptanceSheet: {view: () => AcceptanceSheet},
  DefectForm: {view: () => DefectForm, fullScreen: true},

  // Measuring
  SiteMeasurement: {view: () => SiteMeasurement},
  LineFiguresForm: {view: () => LineFiguresForm, fullScreen: true},
  LinkMeasurement: {view: () => LinkMeasurement, fullScreen: true},
  PortChecker: {view: () => PortChecker},

  // Tools
  Tools: {view: () => Tools},
  StorageCalculator: {view: () => StorageCalculator},
  CameraGroupForm: {view: () => CameraGroupForm, fullScreen: true},
  WarrantyLookup: {view: () => WarrantyLookup},
  ChangeNetwork: {view: () => ChangeNetwork, fullScreen: true},

  // Reports, ads and settings
  Reports: {view: () => Reports},
  ReportPreview: {view: () => ReportPreview, fullScreen: true},
  SignatureForm: {view: () => SignatureForm, fullScreen: true},
  RecordView: {view: () => RecordView, fullScreen: true},
  HouseClip: {view: () => HouseClip, fullScreen: true},
  AppSettings: {view: () => AppSettings},
  ServiceAddressForm: {view: () => ServiceAddressForm, fullScreen: true},
};
