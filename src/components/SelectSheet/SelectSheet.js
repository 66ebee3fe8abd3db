import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button/Button';
import {EmptyState} from '../EmptyState/EmptyState';
import {NoResults} from '../EmptyState/NoResults';
import {Icon} from '../Icon/Icon';
import {List} from '../List/List';
import {ListRow} from '../ListRow/ListRow';
import {PagedListView} from '../PagedListView/PagedListView';
import {Toolbar} from '../Screen/Screen';
import {SearchField} from '../SearchField/SearchField';
import {Segments} from '../Segments/Segments';
import {Sheet} from '../Sheet/Sheet';

const ICONS = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['circle-outline', 'check-circle'],
};

const describeByName = item => ({title: item.name});

const ServerChoices = ({createList, ...props}) => {
  const {t} = useTranslation();
  const [list] = useState(createList);
  return (
    <>
      <Toolbar>
        <SearchField list={list} placeholder={t('common.search')} />
      </Toolbar>
      <PagedListView isGrouped list={list} {...props} />
    </>
  );
};

const LocalChoices = ({items, emptyState, renderItem}) => {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const matches = items.filter(item =>
    item.name.toLowerCase().includes(query.toLowerCase()),
  );
  const noMatches = query ? (
    <NoResults query={query} onClear={() => setSearchText('')} />
  ) : (
    emptyState
  );
  return (
    <>
      <Toolbar>
        <SearchField
          placeholder={t('common.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Toolbar>
      {matches.length > 0 ? (
        <List
          isGrouped
          items={matches}
          scrollResetKey={query}
          renderItem={renderItem}
        />
      ) : (
        noMatches
      )}
    </>
  );
};

/**
 * Chooses among records with an `id` and a `name`; mount it to open it. They come from `items`,
 * or from the PagedList that `createList` returns. `value` is a record or null, and with
 * `isMultiple` an array. `describeItem` returns the ListRow props of a record. A second tab lists
 * the chosen records of a PagedList, which can be on a later page or deleted.
 */
export const SelectSheet = ({
  title,
  emptyMessage,
  items,
  createList,
  describeItem = describeByName,
  isMultiple,
  value,
  onChange,
  onClose,
}) => {
  const {t} = useTranslation();
  const role = isMultiple ? 'checkbox' : 'radio';
  const selectedIds = new Set(
    isMultiple ? value.map(({id}) => id) : [value?.id],
  );

  // Fixed when the tab opens, so that an unticked record can be ticked again.
  const [reviewedItems, setReviewedItems] = useState(null);
  const localItems = reviewedItems ?? items;

  const choose = item => {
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
  const renderItem = item => {
    const isSelected = selectedIds.has(item.id);
    return (
      <ListRow
        {...(reviewedItems ? describeByName(item) : describeItem(item))}
        role={role}
        aria-checked={isSelected}
        trailing={
          <Icon
            name={ICONS[role][Number(isSelected)]}
            color={isSelected ? 'primary' : 'muted'}
          />
        }
        onPress={() => choose(item)}
      />
    );
  };
  const listProps = {
    renderItem,
    emptyState: (
      <EmptyState
        icon="playlist-plus"
        title={t(
          reviewedItems ? 'common.nothingChosen' : 'common.nothingToChoose',
        )}
        message={reviewedItems ? undefined : emptyMessage}
      />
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
