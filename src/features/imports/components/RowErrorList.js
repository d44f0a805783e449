import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/errors';
import { Banner, ListGroup, ListRow, Text } from '../../../components';
import { joinDetails } from '../../../utils/text';

/** @param {{errors: import('../../../api/generated/types').RowError[], errorCount: number}} props */
const RowErrorList = ({ errors, errorCount }) => {
  const { t } = useTranslation('imports');
  return (
    <>
      <Banner tone="danger" message={t('errorCount', { count: errorCount })} />
      <ListGroup>
        {errors.map(({ row, column, value, code, details }, index) => (
          <ListRow
            key={index}
            title={joinDetails(t('row', { row }), column)}
            subtitle={getErrorMessage({ code, details: { value, ...details } })}
          />
        ))}
      </ListGroup>
      {errorCount > errors.length && (
        <Text variant="caption" color="textMuted" align="center">
          {t('moreRows', { count: errorCount - errors.length })}
        </Text>
      )}
    </>
  );
};

export default RowErrorList;
