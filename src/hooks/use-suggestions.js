import {listOrderableSuggestions} from '../models/suggestion/suggestion';
import {SuggestionStore} from '../models/suggestion/suggestion-store';
import {useResourceWatch} from './use-resource-watch';
import {useWorkspaceStore} from './use-stores';

/** The suggestions for the shop and distributor of `cart`. Call it from an observer. */
export const useSuggestions = cart => {
  const resource = useWorkspaceStore(SuggestionStore).getResource(
    cart.retailer.id,
    cart.distributor.id,
  );
  useResourceWatch(resource);
  return {
    resource,
    suggestions: listOrderableSuggestions(resource.data, cart.catalog),
  };
};
