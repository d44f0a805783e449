import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGetRosterQuery } from '../../../api';
import {
  BottomBar,
  Button,
  Column,
  EmptyState,
  IconButton,
  QueryList,
  Row,
  SectionHeader,
} from '../../../components';
import { useCurrentUser } from '../../auth/hooks';
import SyncBanner from '../../sync/components/SyncBanner';
import useQueuedRollCalls from '../useQueuedRollCalls';
import AttentionList from './AttentionList';
import GroupAttendanceCard from './GroupAttendanceCard';
import RosterAthleteRow from './RosterAthleteRow';

const GroupRoster = ({ groupId }) => {
  const { t } = useTranslation('roster');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const rosterQuery = useGetRosterQuery({ groupId });
  const queuedRollCalls = useQueuedRollCalls(groupId, rosterQuery);
  const roster = rosterQuery.currentData;
  const hasAthletes = roster?.athletes.length > 0;

  const editGroup = () => navigation.navigate('GroupForm', { groupId });

  const header = hasAthletes && (
    <>
      <SyncBanner />
      <AttentionList items={roster.attentionItems} athletes={roster.athletes} />
      <SectionHeader title={t('attendance.title')} />
      <GroupAttendanceCard roster={roster} queuedRollCalls={queuedRollCalls} />
      <SectionHeader
        title={t('athleteCount', { count: roster.athletes.length })}
        actionLabel={t('group.edit')}
        onAction={editGroup}
      />
    </>
  );

  return (
    <>
      <QueryList
        query={rosterQuery}
        getItems={({ athletes }) => athletes}
        header={header}
        renderItem={({ item }) => <RosterAthleteRow athlete={item} />}
        emptyState={
          <EmptyState
            icon="account-plus"
            title={t('group.noAthletesTitle')}
            message={t('group.noAthletesMessage')}
            actionLabel={t('group.edit')}
            actionIcon="pencil-outline"
            onAction={editGroup}
          />
        }
      />
      {hasAthletes && (
        <BottomBar>
          <Row gap="sm">
            {roster.group.coachId === user.id && (
              <IconButton
                icon="message-outline"
                label={t('group.sendMessage')}
                onPress={() => navigation.navigate('NewMessage', { groupId })}
              />
            )}
            <Column flex={1}>
              <Button
                icon="clipboard-check-outline"
                label={t('rollCall.take')}
                onPress={() => navigation.navigate('RollCall', { groupId })}
              />
            </Column>
          </Row>
        </BottomBar>
      )}
    </>
  );
};

export default GroupRoster;
