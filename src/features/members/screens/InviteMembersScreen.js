import { useTranslation } from 'react-i18next';
import {
  useGetClubQuery,
  useGetMemberSummaryQuery,
  useRotateInviteCodeMutation,
} from '../../../api';
import {
  Button,
  IconButton,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
  Skeleton,
  useAction,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useCurrentClub } from '../../clubs/hooks';
import InviteCodeCard from '../components/InviteCodeCard';
import InviteEveryoneRow from '../components/InviteEveryoneRow';

const InviteMembersScreen = ({ navigation }) => {
  const { t } = useTranslation('members');
  const { sharing } = useServices();
  const { id: clubId, name } = useCurrentClub();
  const clubQuery = useGetClubQuery({ clubId });
  const invitableCount = useGetMemberSummaryQuery({ clubId }).currentData?.invitableCount;
  const [rotateInviteCode] = useRotateInviteCodeMutation();
  const club = clubQuery.currentData;

  const [shareInviteCode] = useAction(() =>
    sharing.shareMessage(
      t('invite.shareMessage', { name, code: club.inviteCode, url: club.inviteUrl }),
    ),
  );
  const [confirmRotation] = useAction(() => rotateInviteCode({ clubId }).unwrap(), {
    confirmation: {
      title: t('invite.rotateTitle'),
      message: t('invite.rotateMessage'),
      confirmLabel: t('invite.rotate'),
      isDestructive: true,
    },
    successMessage: t('invite.rotated'),
  });

  return (
    <Screen
      title={t('invite.title')}
      subtitle={name}
      actions={
        club && (
          <IconButton
            icon="autorenew"
            label={t('invite.rotate')}
            onPress={() => confirmRotation()}
          />
        )
      }
      footer={
        club && (
          <Button
            icon="share-variant"
            label={t('invite.share')}
            onPress={() => shareInviteCode()}
          />
        )
      }
    >
      <QueryView query={clubQuery} skeleton={<Skeleton cardHeights={[330]} rowCount={2} />}>
        {() => (
          <>
            <InviteCodeCard club={club} />
            <SectionHeader title={t('invite.otherWays')} />
            <ListGroup>
              <ListRow
                icon="table-arrow-up"
                title={t('import.title')}
                subtitle={t('invite.importHint')}
                onPress={() => navigation.navigate('MemberImport')}
              />
              <ListRow
                icon="account-plus-outline"
                title={t('person.add')}
                subtitle={t('invite.addHint')}
                onPress={() => navigation.navigate('PersonForm')}
              />
              {invitableCount > 0 && <InviteEveryoneRow count={invitableCount} />}
            </ListGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default InviteMembersScreen;
