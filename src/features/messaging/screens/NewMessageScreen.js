import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useListMembersInfiniteQuery,
  useListMessageAudiencesQuery,
  useOpenThreadMutation,
} from '../../../api';
import { getListItems } from '../../../api/pagination';
import {
  Avatar,
  EmptyState,
  Gutter,
  ListRow,
  QueryList,
  Screen,
  SearchInput,
  SectionHeader,
  Skeleton,
  useAction,
} from '../../../components';
import { getPersonName } from '../../../utils/people';
import { useCurrentUser } from '../../auth/hooks';
import { useCurrentClub } from '../../clubs/hooks';
import { formatRoles } from '../../members/roles';
import AttachmentBanner from '../components/AttachmentBanner';
import AudienceList from '../components/AudienceList';

/**
 * Chooses whom to write to, unless the params name a `recipientId` or a `groupId`. `tournamentId`
 * attaches an invitation, and `practiceSessionId` a practice session.
 */
const NewMessageScreen = ({ navigation, route }) => {
  const { t } = useTranslation('messaging');
  const user = useCurrentUser();
  const clubId = useCurrentClub().id;
  const { recipientId, groupId, tournamentId, practiceSessionId } = route.params ?? {};
  const [search, setSearch] = useState('');
  const membersQuery = useListMembersInfiniteQuery({ clubId, search });
  const audiencesQuery = useListMessageAudiencesQuery({ clubId });
  const [openThread] = useOpenThreadMutation();

  const [showThread, isOpening] = useAction(async (kind, subjectId) => {
    const thread = await openThread({ clubId, body: { kind, subjectId } }).unwrap();
    navigation.replace('Thread', {
      threadId: thread.id,
      practiceSessionId,
      // A tournament's entrants need no invitation to it.
      tournamentId: subjectId === tournamentId ? undefined : tournamentId,
    });
  });

  const showRequestedThread = useEffectEvent(() => {
    if (recipientId || groupId) {
      showThread(recipientId ? 'direct' : 'group', recipientId ?? groupId);
    }
  });
  useEffect(() => showRequestedThread(), []);

  const audiences = (audiencesQuery.currentData ?? []).filter(({ name }) =>
    name.toLowerCase().includes(search.toLowerCase()),
  );
  const members = getListItems(membersQuery.currentData).filter(
    ({ person }) => person.id !== user.id,
  );
  const header = audiences.length > 0 && (
    <>
      <AudienceList audiences={audiences} onSelect={showThread} />
      {members.length > 0 && <SectionHeader title={t('new.people')} />}
    </>
  );

  return (
    <Screen title={t('new.title')}>
      <Gutter>
        <AttachmentBanner attachment={{ tournamentId, practiceSessionId }} />
        <SearchInput placeholder={t('new.search')} onSearch={setSearch} />
      </Gutter>
      {isOpening || audiencesQuery.isLoading ? (
        <Skeleton />
      ) : (
        <QueryList
          query={membersQuery}
          getItems={() => members}
          header={header}
          renderItem={({ item: { person, roles } }) => (
            <ListRow
              leading={<Avatar person={person} />}
              title={getPersonName(person)}
              subtitle={formatRoles(roles)}
              onPress={() => showThread('direct', person.id)}
            />
          )}
          emptyState={
            header ? null : <EmptyState icon="account-search" title={t('states.noMatches')} />
          }
        />
      )}
    </Screen>
  );
};

export default NewMessageScreen;
