import {LinkMeasurement} from '../link-measurement/LinkMeasurement';
import {PortChecker} from '../port-checker/PortChecker';
import {LineFiguresForm} from '../site-measurement/LineFiguresForm';
import {SiteMeasurement} from '../site-measurement/SiteMeasurement';

export const measuringRoutes = {
  SiteMeasurement: {view: () => SiteMeasurement},
  LineFiguresForm: {view: () => LineFiguresForm, fullScreen: true},
  LinkMeasurement: {view: () => LinkMeasurement, fullScreen: true},
  PortChecker: {view: () => PortChecker},
};
