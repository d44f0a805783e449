import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../controls/IconButton';
import ActionSheet from './ActionSheet';

/** A "More" button with its `ActionSheet`. Falsy `actions` are skipped; with none, it is hidden. */
const MenuButton = ({ title, actions, ...buttonProps }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const availableActions = actions.filter(Boolean);

  if (availableActions.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('actions.more')}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <ActionSheet title={title} actions={availableActions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
};

export default MenuButton;
