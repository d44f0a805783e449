import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveAthleteLinkMutation } from '../../../api';
import { ActionSheet, Avatar, Icon, ListRow, useAction } from '../../../components';
import { useCurrentUser } from '../../auth/hooks';
import { describeLink, isApproved } from '../links';

/**
 * Shows the person on one `side` of the link, `athlete` or `follower`.
 * @param {{link: import('../../../api/generated/types').AthleteLink}} props
 */
const LinkRow = ({ link, side }) => {
  const { t } = useTranslation('families');
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [removeLink] = useRemoveAthleteLinkMutation();
  const person = link[side];
  const membershipId = side === 'athlete' ? link.athleteMembershipId : link.followerMembershipId;
  const isFollowed =
    useCurrentUser().id === link.follower.id && side === 'athlete' && isApproved(link);
  const removeLabel = isApproved(link) ? t('remove.action') : t('remove.cancelRequest');

  const [confirmRemoval] = useAction(() => removeLink({ linkId: link.id }).unwrap(), {
    confirmation: isApproved(link) && {
      title: t('remove.title'),
      message: t(link.isGuardian ? 'remove.guardian' : 'remove.follower', {
        follower: link.follower.name,
        athlete: link.athlete.name,
      }),
      confirmLabel: removeLabel,
      isDestructive: true,
    },
  });

  const actions = [
    {
      title: t('menu.profile'),
      icon: 'card-account-details-outline',
      onPress: () => navigation.push('MemberDetail', { membershipId }),
    },
    isFollowed && {
      title: t('menu.practice'),
      icon: 'bullseye',
      onPress: () => navigation.navigate('PracticeList', { userId: person.id }),
    },
    isFollowed && {
      title: t('members:detail.results'),
      icon: 'trophy-outline',
      onPress: () => navigation.navigate('AthleteResults', { userId: person.id }),
    },
    link.canRemove && {
      title: removeLabel,
      icon: 'link-variant-off',
      tone: 'danger',
      onPress: confirmRemoval,
    },
  ].filter(Boolean);

  return (
    <>
      <ListRow
        leading={<Avatar person={person} />}
        title={person.name}
        subtitle={describeLink(link, side)}
        trailing={
          isApproved(link) ? (
            <Icon name="dots-horizontal" color="textMuted" />
          ) : (
            <Icon name="clock-outline" color="warning" />
          )
        }
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet title={person.name} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
};

export default LinkRow;
