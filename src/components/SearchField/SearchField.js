import {observer} from 'mobx-react-lite';
import {MAX_NAME_LENGTH} from '../../constants/limits';
import {Input} from '../Input/Input';

/** Takes either a PagedList as `list`, or `value` and `onChangeText`. */
export const SearchField = observer(
  ({
    placeholder,
    list,
    value = list.searchText,
    onChangeText = list.setSearchText,
  }) => (
    <Input
      isRaised
      isClearable
      role="searchbox"
      icon="magnify"
      label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
    />
  ),
);
