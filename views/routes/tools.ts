import {ChangeNetwork} from '../change-network/ChangeNetwork';
import {CameraGroupForm} from '../storage/CameraGroupForm';
import {StorageCalculator} from '../storage/StorageCalculator';
import {Tools} from '../tools/Tools';
import {WarrantyLookup} from '../warranty/WarrantyLookup';

export const toolsRoutes = {
  Tools: {view: () => Tools},
  StorageCalculator: {view: () => StorageCalculator},
  CameraGroupForm: {view: () => CameraGroupForm, fullScreen: true},
  WarrantyLookup: {view: () => WarrantyLookup},
  ChangeNetwork: {view: () => ChangeNetwork, fullScreen: true},
};
