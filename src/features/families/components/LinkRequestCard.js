import { useTranslation } from 'react-i18next';
import { useApproveAthleteLinkMutation, useRemoveAthleteLinkMutation } from '../../../api';
import { Avatar, Button, ButtonRow, Card, Column, Row, Text, useAction } from '../../../components';
import { useCurrentUser } from '../../auth/hooks';

/** @param {{link: import('../../../api/generated/types').AthleteLink}} props */
const LinkRequestCard = ({ link }) => {
  const { t } = useTranslation('families');
  const isAboutViewer = useCurrentUser().id === link.athlete.id;
  const kind = link.isGuardian ? 'guardian' : 'follower';
  const [approveLink] = useApproveAthleteLinkMutation();
  const [removeLink] = useRemoveAthleteLinkMutation();
  const [approveRequest, isApproving] = useAction(() => approveLink({ linkId: link.id }).unwrap(), {
    successMessage: t('request.approved'),
  });
  const [declineRequest, isDeclining] = useAction(() => removeLink({ linkId: link.id }).unwrap(), {
    successMessage: t('request.declined'),
  });

  return (
    <Card>
      <Row>
        <Avatar person={link.follower} size={48} />
        <Column flex={1}>
          <Text variant="heading">{link.follower.name}</Text>
          <Text variant="bodySmall">
            {t(`request.${kind}.${isAboutViewer ? 'self' : 'other'}`, { name: link.athlete.name })}
          </Text>
        </Column>
      </Row>
      <Text variant="caption" color="textMuted">
        {t(`request.${kind}.hint`)}
      </Text>
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label={t('request.decline')}
          isBusy={isDeclining}
          onPress={() => declineRequest()}
        />
        <Button
          isCompact
          label={t('request.approve')}
          isBusy={isApproving}
          onPress={() => approveRequest()}
        />
      </ButtonRow>
    </Card>
  );
};

export default LinkRequestCard;
