import {FlashList} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useRefresh} from '../../hooks';
import {spacing} from '../../theme';
import {ListCardSegment} from '../Card/Card';

const getId = item => item.id;
// The default would keep a new first item scrolled out of view.
const POSITION_OPTIONS = {disabled: true};
const FLOATING_CONTROL_CLEARANCE = 88;

/**
 * A virtualized list. With `isGrouped` its rows form one card; otherwise each is its own card.
 * `renderCell({item})` replaces both layouts. A new `scrollResetKey` scrolls to the top.
 * `renderItem(item, index)` is not an observer, so a row that reads a store must be one.
 */
export const List = ({
  items,
  renderItem,
  renderCell,
  scrollResetKey,
  isGrouped,
  hasFloatingControl,
  header,
  footer,
  onRefresh,
  ...props
}) => {
  const refreshProps = useRefresh(onRefresh);
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [scrollResetKey]);

  const renderRow = ({item, index}) =>
    isGrouped ? (
      <ListCardSegment
        isFirst={index === 0}
        isLast={index === items.length - 1}>
        {renderItem(item, index)}
      </ListCardSegment>
    ) : (
      <View style={styles.spaced}>{renderItem(item, index)}</View>
    );

  return (
    <FlashList
      data={items}
      ref={listRef}
      renderItem={renderCell ?? renderRow}
      keyExtractor={getId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={POSITION_OPTIONS}
      ListHeaderComponent={
        header ? <View style={styles.spaced}>{header}</View> : null
      }
      ListFooterComponent={
        footer ? <View style={styles.footer}>{footer}</View> : null
      }
      contentContainerStyle={
        hasFloatingControl ? styles.clearedContent : styles.content
      }
      {...(onRefresh && refreshProps)}
      {...props}
    />
  );
};

const contentPadding = {paddingHorizontal: spacing.screen, paddingTop: 4};

const styles = StyleSheet.create({
  content: {...contentPadding, paddingBottom: spacing.screen},
  clearedContent: {
    ...contentPadding,
    paddingBottom: FLOATING_CONTROL_CLEARANCE,
  },
  spaced: {gap: spacing.gap, paddingBottom: spacing.gap},
  footer: {gap: spacing.gap, paddingTop: spacing.gap},
});
