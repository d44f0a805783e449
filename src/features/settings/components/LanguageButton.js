import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { LANGUAGE_NAMES } from '../../../i18n';
import LanguageSheet from './LanguageSheet';

const LanguageButton = () => {
  const { i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="translate"
        label={LANGUAGE_NAMES[i18n.language]}
        isCompact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default LanguageButton;
