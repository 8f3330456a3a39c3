import {DeviceDetail} from '../device-detail/DeviceDetail';
import {DeviceSignIn} from '../device-sign-in/DeviceSignIn';
import {Scanner} from '../scanner/Scanner';
import {WebInterface} from '../web-interface/WebInterface';

export const scannerRoutes = {
  Scanner: {view: () => Scanner},
  DeviceDetail: {view: () => DeviceDetail},
  DeviceSignIn: {view: () => DeviceSignIn, fullScreen: true},
  WebInterface: {view: () => WebInterface, fullScreen: true},
};
