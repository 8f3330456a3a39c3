import {AcceptanceSheet} from '../acceptance/AcceptanceSheet';
import {DefectForm} from '../acceptance/DefectForm';
import {DevicePicker} from '../equipment/DevicePicker';
import {EquipmentForm} from '../equipment/EquipmentForm';
import {EquipmentList} from '../equipment/EquipmentList';
import {HandoverList} from '../handover/HandoverList';
import {LabelScanner} from '../label-scanner/LabelScanner';
import {LinkDevices} from '../link-device/LinkDevices';
import {PositionHandover} from '../position-handover/PositionHandover';
import {ReasonForm} from '../position-handover/ReasonForm';

export const handoverRoutes = {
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
};
