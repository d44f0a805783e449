import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListGroup, ListRow, SectionHeader, useAction } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

// "+49 (0)30" is dialled without the bracketed zero.
const buildPhoneUrl = phone => `tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`;

/** @param {{details: import('../../../api/generated/types').MemberPersonalDetails}} props */
const ContactDetails = ({ details, onEdit }) => {
  const { t } = useTranslation('members');
  const [openUrl] = useAction(url => Linking.openURL(url));
  const { dateOfBirth, email, phone, emergencyContactName, emergencyContactPhone } = details;

  return (
    <>
      <SectionHeader
        title={t('detail.personal')}
        actionLabel={t('actions.edit')}
        onAction={onEdit}
      />
      <ListGroup>
        <ListRow
          icon="cake-variant-outline"
          tone={dateOfBirth ? 'neutral' : 'warning'}
          title={dateOfBirth ? formatDate(dateOfBirth) : t('detail.noBirthDate')}
          subtitle={dateOfBirth ? t('form.dateOfBirth') : t('person.dateOfBirthHint')}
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
    </>
  );
};

export default ContactDetails;
