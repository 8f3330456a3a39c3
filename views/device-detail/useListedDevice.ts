import {useState} from 'react';
import {isSameUnit} from '../../devices/list/rows';
import type {Device} from '../../domain/device';
import {useAppSelector} from '../../store/hooks';
import {selectDevices} from '../../store/scanner';

/** Follows a row through rescans and new addresses. If it leaves the list, its last state stays. */
export const useListedDevice = (opened: Device) => {
  const [last, setLast] = useState(opened);
  const row = useAppSelector(state => {
    const rows = selectDevices(state);
    return (
      rows.find(({key}) => key === last.key) ??
      rows.find(other => isSameUnit(other, last))
    );
  });
  if (row && row !== last) {
    setLast(row);
  }
  return {device: row ?? last, listed: row !== undefined};
};
