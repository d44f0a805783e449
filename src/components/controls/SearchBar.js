import { useState } from 'react';
import Column from '../layout/Column';
import Gutter from '../layout/Gutter';
import Row from '../layout/Row';
import OptionSheet from '../overlays/OptionSheet';
import IconButton from './IconButton';
import SearchInput from './SearchInput';

/** A search input beside a sort or filter menu, whose button is gold unless the first option is chosen. */
const SearchBar = ({ placeholder, onSearch, menuIcon, menuLabel, options, value, onChange }) => {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <Gutter>
        <Row gap="sm">
          <Column flex={1}>
            <SearchInput placeholder={placeholder} onSearch={onSearch} />
          </Column>
          <IconButton
            icon={menuIcon}
            label={menuLabel}
            variant={value === options[0].value ? 'secondary' : 'primary'}
            onPress={() => setIsMenuOpen(true)}
          />
        </Row>
      </Gutter>
      {isMenuOpen && (
        <OptionSheet
          title={menuLabel}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
};

export default SearchBar;
