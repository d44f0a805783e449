import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGetRosterQuery } from '../../../api';
import { ListGroup, ListRow, SectionHeader } from '../../../components';

// Reading the roster here also caches it for an offline roll call.
const GroupRow = ({ group }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { data: roster } = useGetRosterQuery({ groupId: group.id });
  const count = new Set(roster?.attentionItems.map(item => item.userId)).size;

  return (
    <ListRow
      icon="account-group"
      title={group.name}
      subtitle={
        roster && (count > 0 ? t('groups.attention', { count }) : t('roster:attention.none'))
      }
      onPress={() => navigation.navigate('Training', { tab: 'roster', groupId: group.id })}
    />
  );
};

const CoachedGroups = ({ groups }) => {
  const { t } = useTranslation('home');
  return (
    groups.length > 0 && (
      <>
        <SectionHeader title={t('groups.title')} isLarge />
        <ListGroup>
          {groups.map(group => (
            <GroupRow key={group.id} group={group} />
          ))}
        </ListGroup>
      </>
    )
  );
};

export default CoachedGroups;
