import {observer} from 'mobx-react-lite';
import {AddButton} from '../AddButton/AddButton';
import {Button} from '../Button/Button';
import {EmptyState} from '../EmptyState/EmptyState';
import {PagedListView} from '../PagedListView/PagedListView';
import {Toolbar} from '../Screen/Screen';
import {SearchField} from '../SearchField/SearchField';

/**
 * A PagedList with its search field, add button and prompt for the first record. `empty` holds
 * the props of EmptyState; other props go to PagedListView.
 */
export const RecordList = observer(
  ({list, searchPlaceholder, empty, addTitle, onAdd, ...props}) => (
    <>
      {!list.isEmpty && (
        <Toolbar>
          <SearchField list={list} placeholder={searchPlaceholder} />
        </Toolbar>
      )}
      <PagedListView
        list={list}
        hasFloatingControl={Boolean(onAdd)}
        emptyState={
          <EmptyState onRefresh={list.load} {...empty}>
            {onAdd && <Button icon="plus" title={addTitle} onPress={onAdd} />}
            {empty.children}
          </EmptyState>
        }
        {...props}
      />
      {onAdd && !list.isEmpty && <AddButton label={addTitle} onPress={onAdd} />}
    </>
  ),
);
