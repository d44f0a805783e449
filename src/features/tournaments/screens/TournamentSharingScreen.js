import { useTranslation } from 'react-i18next';
import {
  useGetTournamentQuery,
  useRotateEntryLinkMutation,
  useSetTournamentSharingMutation,
} from '../../../api';
import {
  Button,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  SwitchRow,
  useAction,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import SharedLink from '../components/SharedLink';

const TournamentSharingScreen = ({ route }) => {
  const { t } = useTranslation('tournaments', { keyPrefix: 'sharing' });
  const { tournamentId } = route.params;
  const { browser } = useServices();
  const tournamentQuery = useGetTournamentQuery({ tournamentId });
  const [setTournamentSharing] = useSetTournamentSharingMutation();
  const [rotateEntryLink] = useRotateEntryLinkMutation();

  const setIsPublic = isPublic =>
    setTournamentSharing({ tournamentId, body: { isPublic } }).unwrap();
  const [openUrl] = useAction(url => browser.openUrl(url));
  const [startSharing] = useAction(() => setIsPublic(true));
  const [stopSharing] = useAction(() => setIsPublic(false), {
    confirmation: {
      title: t('stopQuestion'),
      message: t('stopConsequence'),
      confirmLabel: t('stop'),
      isDestructive: true,
    },
  });
  const [replaceEntryLink] = useAction(() => rotateEntryLink({ tournamentId }).unwrap(), {
    confirmation: {
      title: t('replaceQuestion'),
      message: t('replaceConsequence'),
      confirmLabel: t('replace'),
      isDestructive: true,
    },
    successMessage: t('replaced'),
  });

  return (
    <Screen title={t('title')} subtitle={tournamentQuery.currentData?.name}>
      <QueryView query={tournamentQuery}>
        {({ name, entryUrl, publicUrl, isRegistrationOpen }) => (
          <>
            <ListGroup>
              <ListRow
                icon="account-plus-outline"
                title={t('entryLink')}
                subtitle={t(isRegistrationOpen ? 'entryLinkHint' : 'entryLinkClosed')}
              />
              {entryUrl && isRegistrationOpen && (
                <SharedLink
                  title={t('entryLink')}
                  url={entryUrl}
                  message={t('entryMessage', { name })}
                >
                  <Button
                    isCompact
                    variant="secondary"
                    label={t('replace')}
                    onPress={replaceEntryLink}
                  />
                </SharedLink>
              )}
            </ListGroup>
            <ListGroup>
              <SwitchRow
                icon="web"
                title={t('publicPages')}
                subtitle={t('publicPagesHint')}
                value={Boolean(publicUrl)}
                onChange={publicUrl ? stopSharing : startSharing}
              />
              {publicUrl && (
                <SharedLink title={t('publicPages')} url={publicUrl} message={name}>
                  <Button
                    isCompact
                    variant="secondary"
                    label={t('open')}
                    onPress={() => openUrl(publicUrl)}
                  />
                </SharedLink>
              )}
            </ListGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default TournamentSharingScreen;
