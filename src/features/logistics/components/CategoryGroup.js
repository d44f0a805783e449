import { useTranslation } from 'react-i18next';
import { Column, ListGroup, SectionHeader } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { countDoneItems } from '../checklist';
import ItemRow from './ItemRow';

/** @param {{items: import('../../../api/generated/types').LogisticsItem[]}} props */
const CategoryGroup = ({ category, items, onItemPress }) => {
  const { t } = useTranslation('logistics');
  return (
    <Column gap="sm">
      <SectionHeader
        title={joinDetails(t(`categories.${category}`), `${countDoneItems(items)}/${items.length}`)}
      />
      <ListGroup>
        {items.map(item => (
          <ItemRow key={item.id} item={item} onPress={() => onItemPress(item.id)} />
        ))}
      </ListGroup>
    </Column>
  );
};

export default CategoryGroup;
