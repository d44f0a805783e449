import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestAthleteLinkMutation } from '../../../api';
import { ListGroup, ListRow, useAction, useToast } from '../../../components';
import { addToDate, getToday } from '../../../utils/dates';
import { useCurrentUser } from '../../auth/hooks';
import MemberSheet from '../../members/components/MemberSheet';
import { isApproved } from '../links';

const ADULT_AGE_YEARS = 18;

const isAdult = ({ dateOfBirth }) =>
  Boolean(dateOfBirth) && addToDate(dateOfBirth, ADULT_AGE_YEARS, 'years') <= getToday();

const AddFamilyRows = ({ clubId }) => {
  const { t } = useTranslation('families');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const showToast = useToast();
  // `{isGuardian}` while the member picker is open.
  const [draft, setDraft] = useState(null);
  const [requestLink] = useRequestAthleteLinkMutation();
  const [sendRequest] = useAction(async athlete => {
    const link = await requestLink({ clubId, body: { ...draft, athleteId: athlete.id } }).unwrap();
    showToast(isApproved(link) ? t('saved') : t('add.requested'));
  });

  return (
    <>
      <ListGroup>
        {isAdult(user) && (
          <ListRow
            icon="account-plus-outline"
            title={t('add.child')}
            subtitle={t('add.childHint')}
            onPress={() => navigation.navigate('AddChild')}
          />
        )}
        {isAdult(user) && (
          <ListRow
            icon="account-child-outline"
            title={t('add.guardian')}
            subtitle={t('add.guardianHint')}
            onPress={() => setDraft({ isGuardian: true })}
          />
        )}
        <ListRow
          icon="account-eye-outline"
          title={t('add.follow')}
          subtitle={t('add.followHint')}
          onPress={() => setDraft({ isGuardian: false })}
        />
      </ListGroup>
      {draft && (
        <MemberSheet
          title={draft.isGuardian ? t('add.guardian') : t('add.follow')}
          roles={['athlete']}
          excludedIds={[user.id]}
          onChange={sendRequest}
          onClose={() => setDraft(null)}
        />
      )}
    </>
  );
};

export default AddFamilyRows;
