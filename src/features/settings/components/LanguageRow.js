import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { LANGUAGE_NAMES } from '../../../i18n';
import LanguageSheet from './LanguageSheet';

const LanguageRow = () => {
  const { t, i18n } = useTranslation('settings');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="translate"
        title={t('language')}
        subtitle={LANGUAGE_NAMES[i18n.language]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default LanguageRow;
