import { useTranslation } from 'react-i18next';
import { ChipBar } from '../../../components';

/** A null `value` selects the overall ranking. */
const DivisionBar = ({ divisions, value, onChange }) => {
  const { t } = useTranslation();
  if (divisions.length === 0) {
    return null;
  }
  const options = [null, ...divisions].map(name => ({ value: name, label: name ?? t('all') }));
  return <ChipBar options={options} value={value} onChange={onChange} />;
};

export default DivisionBar;
