import {useState} from 'react';
import {MAX_SELECTED_ORDER_COUNT} from '../../../constants/limits';
import {useAndroidBack} from '../../../hooks';

/** Multi-select over a PagedList of orders. It ends when another list replaces that one. */
export const useOrderSelection = list => {
  const [selection, setSelection] = useState(null);
  const isActive = selection?.list === list;
  const isSelected = order => isActive && selection.ids.has(order.id);
  // An order that leaves the list also leaves the selection.
  const selectedOrders = list.items.filter(isSelected);

  const replaceWith = orders => {
    const ids = [...new Set(orders.map(order => order.id))];
    setSelection({list, ids: new Set(ids.slice(0, MAX_SELECTED_ORDER_COUNT))});
  };
  const add = orders => replaceWith([...selectedOrders, ...orders]);
  const toggleOrder = order =>
    isSelected(order)
      ? replaceWith(selectedOrders.filter(({id}) => id !== order.id))
      : add([order]);
  const stop = () => setSelection(null);
  useAndroidBack(isActive, stop);

  return {
    isActive,
    selectedOrders,
    add,
    addAll: () => add(list.items),
    start: () => replaceWith([]),
    stop,
    /** Stops once the list shows an action's result, so that no outdated button appears. */
    finish: () => list.load().then(stop),
    /** The OrderCard props that turn the card of `order` into a checkbox. */
    getCardProps: order =>
      isActive && {
        isSelected: isSelected(order),
        onPress: () => toggleOrder(order),
      },
  };
};
