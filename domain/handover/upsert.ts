/** Puts an item in place of the one with its id, or at the end. */
export const upsert = <Item extends {id: string}>(list: Item[], item: Item) => {
  const index = list.findIndex(({id}) => id === item.id);
  list[index < 0 ? list.length : index] = item;
};
