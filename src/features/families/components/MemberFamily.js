import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssignGuardianMutation } from '../../../api';
import { ListGroup, ListRow, SectionHeader, useAction, useConfirmation } from '../../../components';
import { useHasRole } from '../../clubs/hooks';
import MemberSheet from '../../members/components/MemberSheet';
import LinkRow from './LinkRow';

/** @param {{member: import('../../../api/generated/types').MemberDetail}} props */
const MemberFamily = ({ member: { id, person, details } }) => {
  const { t } = useTranslation('families');
  const requestConfirmation = useConfirmation();
  const canAssignGuardian = useHasRole('organizer') && details.isMinor;
  const [isPicking, setIsPicking] = useState(false);
  const [assignGuardian] = useAssignGuardianMutation();
  const [confirmGuardian] = useAction(async guardian => {
    const isConfirmed = await requestConfirmation({
      title: t('assign.confirm', { follower: guardian.name, athlete: person.name }),
      message: t('request.guardian.hint'),
      confirmLabel: t('assign.title'),
    });
    if (isConfirmed) {
      await assignGuardian({ membershipId: id, body: { guardianId: guardian.id } }).unwrap();
    }
  });

  if (details.links.length === 0 && !canAssignGuardian) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('title')} />
      <ListGroup>
        {details.links.map(link => (
          <LinkRow
            key={link.id}
            link={link}
            side={link.athlete.id === person.id ? 'follower' : 'athlete'}
          />
        ))}
        {canAssignGuardian && (
          <ListRow
            icon="account-child-outline"
            title={t('assign.title')}
            onPress={() => setIsPicking(true)}
          />
        )}
      </ListGroup>
      {isPicking && (
        <MemberSheet
          title={t('assign.title')}
          excludedIds={[person.id]}
          onChange={confirmGuardian}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
};

export default MemberFamily;
