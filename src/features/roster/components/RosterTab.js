import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useListGroupsQuery } from '../../../api';
import { ChipBar, EmptyState, QueryView, ScrollContent } from '../../../components';
import { useCurrentClub } from '../../clubs/hooks';
import GroupRoster from './GroupRoster';

const RosterTab = ({ groupId, onSelectGroup }) => {
  const { t } = useTranslation('roster');
  const navigation = useNavigation();
  const groupsQuery = useListGroupsQuery({ clubId: useCurrentClub().id });

  const renderGroups = groups => {
    const group = groups.find(({ id }) => id === groupId) ?? groups[0];
    if (!group) {
      return (
        <ScrollContent>
          <EmptyState
            icon="account-group"
            title={t('group.emptyTitle')}
            message={t('group.emptyMessage')}
            actionLabel={t('group.create')}
            onAction={() => navigation.navigate('GroupForm')}
          />
        </ScrollContent>
      );
    }
    return (
      <>
        <ChipBar
          options={groups.map(({ id, name }) => ({ value: id, label: name }))}
          value={group.id}
          onChange={onSelectGroup}
        />
        <GroupRoster key={group.id} groupId={group.id} />
      </>
    );
  };

  return (
    <QueryView query={groupsQuery} isScrollable={false} hasOfflineBanner={false}>
      {renderGroups}
    </QueryView>
  );
};

export default RosterTab;
