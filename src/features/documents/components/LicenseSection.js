import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Column, DarkCard, IconTile, Text } from '../../../components';
import { getToday } from '../../../utils/dates';
import { useCurrentClub } from '../../clubs/hooks';
import { DOCUMENT_ICONS, getDisplayStatus } from '../documents';
import LicenseCard from './LicenseCard';
import RejectionBanner from './RejectionBanner';

const ACTION_BY_STATUS = { expired: 'renew', expiring: 'renew', rejected: 'edit' };

/** @param {{overview: import('../../../api/generated/types').DocumentOverview}} props */
const LicenseSection = ({ overview: { holder, license, canEditLicense } }) => {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const { timezone } = useCurrentClub();

  const openForm = () => navigation.navigate('LicenseForm', { userId: holder.id });
  const openDetail = () =>
    navigation.navigate('DocumentDetail', { userId: holder.id, documentId: license.id });

  if (!license) {
    return (
      <DarkCard hasRings>
        <IconTile icon={DOCUMENT_ICONS.license} />
        <Column gap="xs">
          <Text variant="figure">{t('license.emptyTitle')}</Text>
          <Text variant="bodySmall" color="textMuted">
            {t('license.emptyMessage')}
          </Text>
        </Column>
        {canEditLicense && <Button icon="plus" label={t('license.add')} onPress={openForm} />}
      </DarkCard>
    );
  }
  const action = canEditLicense && ACTION_BY_STATUS[getDisplayStatus(license, getToday(timezone))];
  return (
    <>
      <LicenseCard license={license} onPress={openDetail} />
      <RejectionBanner document={license} />
      {action && <Button label={t(`license.${action}`)} onPress={openForm} />}
    </>
  );
};

export default LicenseSection;
