import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListGroup, ListRow, SectionHeader, useAction } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import BirthDateSheet from './BirthDateSheet';

// "+49 (0)30" is dialled without the bracketed zero.
const buildPhoneUrl = phone => `tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`;

/** @param {{member: import('../../../api/generated/types').MemberDetail}} props */
const ContactDetails = ({ member }) => {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const [isEditingBirthDate, setIsEditingBirthDate] = useState(false);
  const [openUrl] = useAction(url => Linking.openURL(url));
  const { dateOfBirth, email, phone, emergencyContactName, emergencyContactPhone } = member.details;

  const editPerson = () => navigation.navigate('PersonForm', { membershipId: member.id });

  return (
    <>
      <SectionHeader
        title={t('detail.personal')}
        actionLabel={t('actions.edit')}
        onAction={member.canEditPerson ? editPerson : undefined}
      />
      <ListGroup>
        <ListRow
          icon="cake-variant-outline"
          tone={dateOfBirth ? 'neutral' : 'warning'}
          title={dateOfBirth ? formatDate(dateOfBirth) : t('detail.noBirthDate')}
          subtitle={dateOfBirth ? t('form.dateOfBirth') : t('person.dateOfBirthHint')}
          onPress={member.canCorrectBirthDate ? () => setIsEditingBirthDate(true) : undefined}
        />
        {Boolean(email) && (
          <ListRow
            icon="email-outline"
            tone="neutral"
            title={email}
            subtitle={t('form.email')}
            onPress={() => openUrl(`mailto:${encodeURIComponent(email)}`)}
          />
        )}
        {Boolean(phone) && (
          <ListRow
            icon="phone-outline"
            tone="neutral"
            title={phone}
            subtitle={t('person.phone')}
            onPress={() => openUrl(buildPhoneUrl(phone))}
          />
        )}
        {Boolean(emergencyContactName || emergencyContactPhone) && (
          <ListRow
            icon="phone-alert-outline"
            tone="danger"
            title={emergencyContactPhone || emergencyContactName}
            subtitle={joinDetails(
              t('person.emergencyContact'),
              emergencyContactPhone && emergencyContactName,
            )}
            onPress={
              emergencyContactPhone
                ? () => openUrl(buildPhoneUrl(emergencyContactPhone))
                : undefined
            }
          />
        )}
      </ListGroup>
      {isEditingBirthDate && (
        <BirthDateSheet member={member} onClose={() => setIsEditingBirthDate(false)} />
      )}
    </>
  );
};

export default ContactDetails;
