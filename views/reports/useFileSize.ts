import {useQuantity} from '../../helpers/locale';

export const useFileSize = () => {
  const quantity = useQuantity();
  return (bytes: number) =>
    bytes < 1e6
      ? quantity(bytes / 1e3, 'kB')
      : quantity(bytes / 1e6, 'MB', bytes < 1e7 ? 1 : 0);
};
