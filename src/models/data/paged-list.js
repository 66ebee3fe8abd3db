import {
  action,
  makeObservable,
  observable,
  observableRef,
  runInAction,
} from 'mobx';
import {MAX_PAGE_SIZE} from '../../constants/limits';
import {Resource} from './resource';

const PAGE_SIZE = 50;
const SEARCH_DELAY_MS = 250;
const NO_ITEMS = [];

/** Fetches a whole list, for data that must be complete offline. */
export const fetchAllPages = async fetchPage => {
  const items = [];
  let cursor;
  do {
    const page = await fetchPage({cursor, limit: MAX_PAGE_SIZE});
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
};

/** A searchable list that loads page by page. Its unsearched first pages are cached. */
export class PagedList extends Resource {
  searchText = '';
  isLoadingMore = false;
  nextPageError = null;

  #fetchPage;
  #searchTimer = null;

  /** `options.fetchPage` receives `{cursor, limit, search}`; the rest is as for Resource. */
  constructor(scope, {fetchPage, ...options}) {
    super(scope, {
      ...options,
      fetchData: () => this.#fetchFromStart(),
      isCacheable: data => data.search === '',
    });
    this.#fetchPage = fetchPage;
    makeObservable(this, {
      searchText: observable,
      isLoadingMore: observable,
      nextPageError: observableRef,
      setSearchText: action,
    });
  }

  get items() {
    return this.data?.items ?? NO_ITEMS;
  }

  /** Whether the list has no records at all, as opposed to no matches. */
  get isEmpty() {
    return this.data?.items.length === 0 && this.appliedSearch === '';
  }

  /** The search that `items` answers, which lags `searchText`. */
  get appliedSearch() {
    return this.data?.search ?? '';
  }

  /** Replaces the item with the id of `item`, or else adds `item` first, until the next load. */
  upsertItem(item) {
    if (this.data?.search !== '') {
      return;
    }
    const items = this.items.some(({id}) => id === item.id)
      ? this.items.map(listedItem =>
          listedItem.id === item.id ? item : listedItem,
        )
      : [item, ...this.items];
    this.setData({...this.data, items});
  }

  setSearchText = text => {
    this.searchText = text;
    clearTimeout(this.#searchTimer);
    this.#searchTimer = setTimeout(this.load, SEARCH_DELAY_MS);
  };

  loadMore = async () => {
    const {data} = this;
    if (!data?.nextCursor || this.isLoadingMore) {
      return;
    }
    runInAction(() =>
      Object.assign(this, {isLoadingMore: true, nextPageError: null}),
    );
    try {
      const {search, nextCursor: cursor} = data;
      const page = await this.#fetchPage({cursor, limit: PAGE_SIZE, search});
      // A reload during the request can have moved the end of the list.
      if (this.data.nextCursor === cursor && this.data.search === search) {
        runInAction(
          () =>
            (this.data = {
              ...page,
              search,
              items: [...this.items, ...page.items],
            }),
        );
      }
    } catch (error) {
      runInAction(() => (this.nextPageError = error));
    }
    runInAction(() => (this.isLoadingMore = false));
  };

  async #fetchFromStart() {
    const search = this.searchText.trim();
    // Reloading as many items as are shown keeps the scroll position.
    const shownCount = search === this.appliedSearch ? this.items.length : 0;
    const limit = Math.min(Math.max(PAGE_SIZE, shownCount), MAX_PAGE_SIZE);
    return {...(await this.#fetchPage({limit, search})), search};
  }
}
