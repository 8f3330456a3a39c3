import type {FC, ReactNode} from 'react';
import {View} from 'react-native';
import {space, themedStyles} from '../helpers/theme';
import {AppText} from './AppText';

export interface Column {
  title: string;
  /** Its share of the width; 1 unless given. */
  weight?: number;
}

interface DataTableProps {
  columns: Column[];
  rows: ReactNode[][];
}

export const DataTable: FC<DataTableProps> = ({columns, rows}) => {
  const styles = useLook();
  const cells = (row: ReactNode[], header?: boolean) =>
    row.map((cell, index) => (
      <View
        key={index}
        role={header ? 'columnheader' : 'cell'}
        style={[styles.cell, {flex: columns[index].weight ?? 1}]}>
        {typeof cell === 'string' ? (
          <AppText kind={header ? 'tag' : 'small'}>{cell}</AppText>
        ) : (
          cell
        )}
      </View>
    ));
  return (
    <View role="table">
      <View role="row" style={[styles.row, styles.header]}>
        {cells(
          columns.map(column => column.title),
          true,
        )}
      </View>
      {rows.map((row, index) => (
        <View key={index} role="row" style={styles.row}>
          {cells(row)}
        </View>
      ))}
    </View>
  );
};

const useLook = themedStyles(colours => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colours.divider,
  },
  header: {backgroundColor: colours.tableHeader},
  cell: {
    paddingHorizontal: 6,
    paddingVertical: space.s,
    alignItems: 'flex-start',
  },
}));
