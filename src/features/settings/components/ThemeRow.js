import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ListRow, OptionSheet } from '../../../components';
import { selectThemeMode, setThemeMode } from '../settingsSlice';

const THEME_MODES = ['system', 'dark', 'light'];

const ThemeRow = () => {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const themeMode = useSelector(selectThemeMode);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="theme-light-dark"
        title={t('theme.title')}
        subtitle={t(`theme.${themeMode}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('theme.title')}
          options={THEME_MODES.map(mode => ({ value: mode, label: t(`theme.${mode}`) }))}
          value={themeMode}
          onChange={mode => dispatch(setThemeMode(mode))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default ThemeRow;
