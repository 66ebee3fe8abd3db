import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {NoResults} from '../EmptyState/NoResults';
import {List} from '../List/List';
import {PagedListView} from '../PagedListView/PagedListView';
import {Toolbar} from '../Screen/Screen';
import {SearchField} from '../SearchField/SearchField';

/** Searches the PagedList that `createList` returns. */
export const ServerChoices = observer(({createList, ...props}) => {
  const {t} = useTranslation();
  const [list] = useState(createList);
  return (
    <>
      {!list.isEmpty && (
        <Toolbar>
          <SearchField list={list} placeholder={t('common.search')} />
        </Toolbar>
      )}
      <PagedListView isGrouped list={list} {...props} />
    </>
  );
});

/** Searches `items` by name. */
export const LocalChoices = ({items, emptyState, renderItem}) => {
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
