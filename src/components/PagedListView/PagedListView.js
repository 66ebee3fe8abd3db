import {observer} from 'mobx-react-lite';
import {ActivityIndicator} from 'react-native';
import {useColors} from '../../theme';
import {ErrorState} from '../EmptyState/ErrorState';
import {NoResults} from '../EmptyState/NoResults';
import {List} from '../List/List';
import {RetryNotice} from '../Notice/RetryNotice';
import {ResourceView} from '../ResourceView/ResourceView';
import {ListSkeleton, Skeleton} from '../Skeleton/Skeleton';

const NextPageStatus = observer(({list}) => {
  const colors = useColors();
  return list.nextPageError ? (
    <RetryNotice error={list.nextPageError} onRetry={list.loadMore} />
  ) : (
    <ActivityIndicator color={colors.primary} />
  );
});

/**
 * Shows a PagedList in all its states; other props go to List. With `isHeaderContent`, a `header`
 * holds records of its own, so it is shown even when the list is empty or cannot be loaded.
 */
export const PagedListView = ({
  list,
  emptyState,
  isHeaderContent,
  skeleton,
  ...props
}) => {
  const hasOwnContent = Boolean(isHeaderContent && props.header);
  const renderContent = ({items, nextCursor, search}) => {
    if (list.error && search !== list.searchText.trim()) {
      return <ErrorState error={list.error} onRetry={list.load} />;
    }
    if (items.length === 0 && search) {
      return (
        <NoResults query={search} onClear={() => list.setSearchText('')} />
      );
    }
    if (items.length === 0 && !hasOwnContent) {
      return emptyState;
    }
    return (
      <List
        scrollResetKey={search}
        items={items}
        onRefresh={list.load}
        onEndReached={list.loadMore}
        onEndReachedThreshold={1}
        footer={nextCursor && <NextPageStatus list={list} />}
        {...props}
      />
    );
  };

  return (
    <ResourceView
      resource={list}
      skeleton={skeleton ?? (props.isGrouped ? <ListSkeleton /> : <Skeleton />)}
      fallback={hasOwnContent ? <List items={[]} {...props} /> : undefined}>
      {renderContent}
    </ResourceView>
  );
};
