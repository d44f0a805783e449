import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SectionHeader } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { formatDecimal } from '../../../utils/numbers';
import { getPersonName } from '../../../utils/people';

const COLLAPSED_ITEM_COUNT = 5;
const APPEARANCES = {
  expiring_document: { icon: 'file-clock-outline', tone: 'danger' },
  absences: { icon: 'account-clock-outline', tone: 'danger' },
  falling_average: { icon: 'trending-down', tone: 'warning' },
  overdue_drill: { icon: 'school', tone: 'warning' },
  personal_best: { icon: 'star', tone: 'success' },
};

/** @param {{items: import('../../../api/generated/types').AttentionItem[]}} props */
const AttentionList = ({ items, athletes }) => {
  const { t } = useTranslation('roster');
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);

  const describeItem = ({ kind, discipline, points, documentKind, subjectName, deadline }) =>
    t(`attention.${kind}`, {
      discipline: discipline && t(`disciplines.${discipline}`),
      points: points && formatDecimal(points, 1),
      document: documentKind && t(`documentKinds.${documentKind}`),
      subject: subjectName,
      date: deadline && formatDate(deadline, 'dayMonth'),
    });

  return (
    <>
      <SectionHeader
        title={t('attention.title')}
        actionLabel={t('attention.showAll', { total: items.length })}
        onAction={shownItems.length < items.length ? () => setIsExpanded(true) : undefined}
      />
      <ListGroup>
        {items.length === 0 && <ListRow icon="check" tone="success" title={t('attention.none')} />}
        {shownItems.map(item => (
          <ListRow
            key={`${item.kind}:${item.userId}:${item.discipline}`}
            {...APPEARANCES[item.kind]}
            title={getPersonName(athletes.find(({ id }) => id === item.userId))}
            subtitle={describeItem(item)}
            onPress={() => navigation.navigate('AthleteDetail', { userId: item.userId })}
          />
        ))}
      </ListGroup>
    </>
  );
};

export default AttentionList;
