import {StyleSheet} from 'react-native';

/** The layout that the dashboard's tiles share with their skeleton. */
export const tileStyles = StyleSheet.create({
  row: {alignItems: 'stretch'},
  hero: {flex: 1, justifyContent: 'space-between'},
  counts: {width: '37%', minWidth: 124},
  countTile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  rateTile: {
    flex: 1,
    justifyContent: 'space-between',
    gap: 6,
    paddingVertical: 12,
  },
});
