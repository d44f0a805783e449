import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, OptionSheet } from '../../../components';
import { spacing } from '../../../theme';

/** A button that shows `text`, by default the chosen option, and opens the options in a sheet. */
const FilterMenu = ({ title, text, options, value, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const label = text ?? options.find(option => option.value === value)?.label ?? title;
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        trailingIcon="chevron-down"
        label={label}
        aria-label={`${title}: ${label}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: { gap: spacing.xs, paddingHorizontal: spacing.md },
});

export default FilterMenu;
