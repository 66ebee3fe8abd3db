import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

/** Keeps a Resource or PagedList current while the screen is focused. */
export const useResourceWatch = resource =>
  useFocusEffect(useCallback(() => resource?.watch(), [resource]));
