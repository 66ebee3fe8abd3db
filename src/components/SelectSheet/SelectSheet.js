import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button/Button';
import {ChoiceRow} from '../ChoiceRow/ChoiceRow';
import {EmptyState} from '../EmptyState/EmptyState';
import {Toolbar} from '../Screen/Screen';
import {Segments} from '../Segments/Segments';
import {Sheet} from '../Sheet/Sheet';
import {LocalChoices, ServerChoices} from './ChoiceLists';

const describeByName = item => ({title: item.name});

/**
 * Chooses among records with an `id` and a `name`; mount it to open it. They come from `items`,
 * or from the PagedList that `createList` returns. `value` is a record or null, and with
 * `isMultiple` an array. `describeItem` returns the ListRow props of a record. A second tab lists
 * the chosen records of a PagedList, which can be on a later page or deleted. `emptyAction`,
 * `{title, onPress}`, creates the first record.
 */
export const SelectSheet = ({
  title,
  emptyMessage,
  emptyAction,
  items,
  createList,
  describeItem = describeByName,
  isMultiple,
  value,
  onChange,
  onClose,
}) => {
  const {t} = useTranslation();
  const selectedIds = new Set(
    isMultiple ? value.map(({id}) => id) : [value?.id],
  );

  // Fixed when the tab opens, so that an unticked record can be ticked again.
  const [reviewedItems, setReviewedItems] = useState(null);
  const localItems = reviewedItems ?? items;

  const selectItem = item => {
    if (isMultiple) {
      onChange(
        selectedIds.has(item.id)
          ? value.filter(({id}) => id !== item.id)
          : [...value, item],
      );
    } else {
      onChange(item);
      onClose();
    }
  };
  const renderItem = item => (
    <ChoiceRow
      {...(reviewedItems ? describeByName(item) : describeItem(item))}
      role={isMultiple ? 'checkbox' : 'radio'}
      isSelected={selectedIds.has(item.id)}
      onPress={() => selectItem(item)}
    />
  );
  const runEmptyAction = () => {
    onClose();
    emptyAction.onPress();
  };
  const listProps = {
    renderItem,
    emptyState: (
      <EmptyState
        icon="playlist-plus"
        title={t(
          reviewedItems ? 'common.nothingChosen' : 'common.nothingToChoose',
        )}
        message={reviewedItems ? undefined : emptyMessage}>
        {emptyAction && !reviewedItems && (
          <Button
            icon="plus"
            title={emptyAction.title}
            onPress={runEmptyAction}
          />
        )}
      </EmptyState>
    ),
  };

  return (
    <Sheet
      isOpen
      isTall
      title={title}
      onClose={onClose}
      footer={
        isMultiple && <Button title={t('common.done')} onPress={onClose} />
      }>
      {isMultiple && createList && (
        <Toolbar>
          <Segments
            options={[
              {value: 'all', label: t('common.all')},
              {
                value: 'chosen',
                label: t('common.selectedCount', {count: value.length}),
              },
            ]}
            value={reviewedItems ? 'chosen' : 'all'}
            onChange={tab => setReviewedItems(tab === 'chosen' ? value : null)}
          />
        </Toolbar>
      )}
      {localItems ? (
        <LocalChoices items={localItems} {...listProps} />
      ) : (
        <ServerChoices createList={createList} {...listProps} />
      )}
    </Sheet>
  );
};
