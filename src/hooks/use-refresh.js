import {useState} from 'react';

/** Pull-to-refresh state that shows the spinner only for a pull, not for a background reload. */
export const useRefresh = load => {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async () => {
    setRefreshing(true);
    await load();
    setRefreshing(false);
  };
  return {refreshing, onRefresh};
};
