import {scopedMessages} from '../../helpers/messages';

export const labelMessages = scopedMessages('labels', {
  title: 'Scan label',
  aim: 'Point the camera at the QR code or the serial barcode on the device.',
  torch: 'Torch',
  typeInstead: 'Type the serial',
  'camera.denied':
    'The app may not use the camera. Type the serial, or allow the camera in the phone’s settings.',
  'camera.unavailable': 'The camera is not available. Type the serial instead.',
  'refused.productBarcode':
    'That barcode names the product, not this unit. Use the code marked SN.',
  'refused.appLink':
    'That is a link to an app or a web page. Use the code marked SN.',
  'refused.cloudId':
    'That is a cloud ID. It gives remote access to the camera, so it is not kept. Link this device from the network or by its MAC address.',
  'refused.registerCode':
    'That is a cloud register code. It binds the device to an account, so it is not kept. Use the code marked SN.',
  'refused.secret':
    'That seems to hold a verification code, which is a password and is not kept. Use the serial alone.',
  'refused.macAddress': 'That is a MAC address. Use the code marked SN.',
  'refused.severalLabels':
    'More than one serial is in view. Move closer, or cover the others.',
  'refused.unrecognised':
    'No serial was found in that. Use the letters and digits marked SN on the label.',
  'doubt.title': 'Is this the serial?',
  'doubt.confirm': 'Use this serial',
  'doubt.materialCode':
    'Nine digits may be the material code on the box, which every unit of the model shares. Compare it with the serial on the device.',
  'doubt.checkDigit':
    'These digits could be a product barcode, which every unit of the model shares. Compare them with the serial on the device.',
  'doubt.macAddress':
    'This could be the MAC address. Compare it with the serial on the device.',
  'doubt.short':
    'This is short for a serial. Make sure that it is not the verification code or a password.',
});
