import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChoiceRow from '../controls/ChoiceRow';
import SearchInput from '../controls/SearchInput';
import ListGroup from '../display/ListGroup';
import EmptyState from '../feedback/EmptyState';
import Gutter from '../layout/Gutter';
import VirtualList from '../layout/VirtualList';
import Sheet from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

/** A single choice from `options: [{value, label, description?}]`. Choosing one closes it. */
const OptionSheet = ({ title, options, value, onChange, onClose, footer }) => {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');

  const selectOption = option => {
    onClose();
    onChange(option.value);
  };

  const renderOption = option => (
    <ChoiceRow
      key={String(option.value)}
      title={option.label}
      subtitle={option.description}
      isSelected={option.value === value}
      onPress={() => selectOption(option)}
    />
  );

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose} footer={footer}>
        <ListGroup>{options.map(renderOption)}</ListGroup>
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose} footer={footer} isFullHeight>
      <Gutter>
        <SearchInput onSearch={setSearch} />
      </Gutter>
      <VirtualList
        items={options.filter(option => option.label.toLowerCase().includes(search.toLowerCase()))}
        keyExtractor={option => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        emptyState={<EmptyState icon="magnify" title={t('states.noMatches')} />}
      />
    </Sheet>
  );
};

export default OptionSheet;
