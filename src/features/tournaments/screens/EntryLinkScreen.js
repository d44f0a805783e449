import { useTranslation } from 'react-i18next';
import { useAcceptEntryLinkMutation, useGetEntryLinkQuery } from '../../../api';
import {
  Banner,
  Button,
  Card,
  QueryView,
  Screen,
  Skeleton,
  Text,
  useAction,
} from '../../../components';
import useEnterClub from '../../clubs/useEnterClub';
import CapacityBar from '../components/CapacityBar';
import TournamentFacts from '../components/TournamentFacts';
import TournamentHero from '../components/TournamentHero';

const EntryLinkScreen = ({ route }) => {
  const { t } = useTranslation('tournaments');
  const { token } = route.params;
  const openClub = useEnterClub();
  const linkQuery = useGetEntryLinkQuery({ token });
  const [acceptEntryLink] = useAcceptEntryLinkMutation();
  const link = linkQuery.currentData;

  const [openTournament, isOpening] = useAction(async () => {
    await acceptEntryLink({ body: { token } }).unwrap();
    const screens = link.hasAccess ? ['TournamentDetail'] : ['TournamentDetail', 'Registration'];
    const params = { tournamentId: link.tournament.id };
    await openClub(
      link.club.id,
      screens.map(name => ({ name, params })),
    );
  });
  const canContinue = link && (link.hasAccess || link.tournament.isRegistrationOpen);

  return (
    <Screen
      title={t('entryLink.title')}
      subtitle={link?.club.name}
      footer={
        canContinue && (
          <Button
            label={t(link.hasAccess ? 'entryLink.open' : 'entryLink.enter')}
            isBusy={isOpening}
            onPress={openTournament}
          />
        )
      }
    >
      <QueryView query={linkQuery} skeleton={<Skeleton cardHeights={[110, 100]} />}>
        {({ tournament, club, hasAccess }) => (
          <>
            <TournamentHero tournament={tournament} />
            {tournament.isRegistrationOpen ? (
              <Card>
                <CapacityBar tournament={tournament} />
                {!hasAccess && (
                  <Text variant="bodySmall" color="textMuted">
                    {t('entryLink.explanation', { club: club.name })}
                  </Text>
                )}
              </Card>
            ) : (
              <Banner tone="warning" message={t('errors.registration_closed')} />
            )}
            <TournamentFacts tournament={tournament} club={club} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default EntryLinkScreen;
