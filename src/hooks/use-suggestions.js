import {listOrderableSuggestions} from '../models/suggestion/suggestion';
import {SuggestionStore} from '../models/suggestion/suggestion-store';
import {useWorkspaceStore} from './use-stores';
import {useWatch} from './use-watch';

/** The suggestions for the shop and distributor of `cart`. Call it from an observer. */
export const useSuggestions = cart => {
  const resource = useWorkspaceStore(SuggestionStore).getResource(
    cart.retailer.id,
    cart.distributor.id,
  );
  useWatch(resource);
  return {
    resource,
    suggestions: listOrderableSuggestions(resource.data, cart.catalog),
  };
};
