import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetTournamentOfficersMutation } from '../../../../api';
import { Card, ListRow, useAction } from '../../../../components';
import { getPersonName } from '../../../../utils/people';
import { PARTICIPANT_ROLES } from '../../../clubs/hooks';
import MemberSheet from '../../../members/components/MemberSheet';

/** @param {{tournament: import('../../../../api/generated/types').Tournament}} props */
const OfficersCard = ({ tournament }) => {
  const { t } = useTranslation('tournaments');
  const [isChoosing, setIsChoosing] = useState(false);
  const [setOfficers] = useSetTournamentOfficersMutation();
  const [saveOfficers] = useAction(
    people =>
      setOfficers({
        tournamentId: tournament.id,
        body: { userIds: people.map(person => person.id) },
      }).unwrap(),
    { successMessage: t('saved') },
  );
  const { officers, isOrganizer } = tournament;

  if (!isOrganizer && officers.length === 0) {
    return null;
  }
  return (
    <Card isFlush>
      <ListRow
        icon="whistle-outline"
        title={t('officers.title')}
        subtitle={officers.map(getPersonName).join(', ') || t('officers.hint')}
        onPress={isOrganizer ? () => setIsChoosing(true) : undefined}
      />
      {isChoosing && (
        <MemberSheet
          isMultiple
          title={t('officers.title')}
          roles={PARTICIPANT_ROLES}
          value={officers}
          onChange={saveOfficers}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Card>
  );
};

export default OfficersCard;
