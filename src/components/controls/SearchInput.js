import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import Input from './Input';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 100;

/** Calls `onSearch` with the trimmed text once typing pauses. */
const SearchInput = ({ onSearch, placeholder, ...props }) => {
  const { t } = useTranslation();
  const label = placeholder ?? t('actions.search');
  const handleChangeText = useDebouncedCallback(text => onSearch(text.trim()), SEARCH_DELAY_MS);
  return (
    <Input
      icon="magnify"
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      clearButtonMode="while-editing"
      maxLength={MAX_SEARCH_LENGTH}
      onChangeText={handleChangeText}
      {...props}
    />
  );
};

export default SearchInput;
