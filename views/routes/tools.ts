import {ChangeNetwork} from '../change-network/ChangeNetwork';
import {StorageCalculator} from '../storage/StorageCalculator';
import {Tools} from '../tools/Tools';
import {WarrantyLookup} from '../warranty/WarrantyLookup';

export const toolsRoutes = {
  Tools: {view: () => Tools},
  StorageCalculator: {view: () => StorageCalculator},
  WarrantyLookup: {view: () => WarrantyLookup},
  ChangeNetwork: {view: () => ChangeNetwork, fullScreen: true},
};
