import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useArchiveWaiverTemplateMutation, useGetWaiverTemplateQuery } from '../../../api';
import {
  ActionSheet,
  Column,
  IconButton,
  Screen,
  UnderlineTabs,
  useAction,
} from '../../../components';
import QueryScreen from '../../../components/query/QueryScreen';
import WaiverAthleteList from '../components/WaiverAthleteList';
import WaiverVersionList from '../components/WaiverVersionList';
import { formatTemplateDetails } from '../waivers';

const WaiverTemplateDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation('waivers');
  const { templateId } = route.params;
  const templateQuery = useGetWaiverTemplateQuery({ templateId });
  const [archiveWaiverTemplate] = useArchiveWaiverTemplateMutation();
  const [tab, setTab] = useState('unsigned');
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const [archiveTemplate] = useAction(
    async () => {
      await archiveWaiverTemplate({ templateId }).unwrap();
      navigation.goBack();
    },
    {
      confirmation: {
        title: t('templates.archiveTitle'),
        message: t('templates.archiveMessage'),
        confirmLabel: t('templates.archive'),
        isDestructive: true,
      },
      successMessage: t('templates.archived'),
    },
  );

  const menuActions = [
    {
      icon: 'pencil-outline',
      title: t('actions.edit'),
      subtitle: t('templates.editHint'),
      onPress: () => navigation.navigate('WaiverTemplateForm', { templateId }),
    },
    {
      icon: 'archive-outline',
      tone: 'danger',
      title: t('templates.archive'),
      onPress: archiveTemplate,
    },
  ];

  const renderDetail = ({ template, versions, athleteCount, signedCount }) => (
    <Screen
      title={template.title}
      subtitle={formatTemplateDetails(template)}
      actions={
        <IconButton
          icon="dots-horizontal"
          label={t('actions.more')}
          onPress={() => setIsMenuOpen(true)}
        />
      }
    >
      <Column flex={1} gap="sm">
        <UnderlineTabs
          value={tab}
          onChange={setTab}
          options={[
            {
              value: 'unsigned',
              label: t('templates.unsignedTab', { total: athleteCount - signedCount }),
            },
            { value: 'signed', label: t('templates.signedTab', { total: signedCount }) },
            { value: 'versions', label: t('templates.versionsTab') },
          ]}
        />
        <Column flex={1}>
          {tab === 'versions' ? (
            <WaiverVersionList versions={versions} />
          ) : (
            <WaiverAthleteList templateId={templateId} isSigned={tab === 'signed'} />
          )}
        </Column>
      </Column>
      {isMenuOpen && (
        <ActionSheet
          title={template.title}
          actions={menuActions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );

  return (
    <QueryScreen query={templateQuery} title={t('read.title')}>
      {renderDetail}
    </QueryScreen>
  );
};

export default WaiverTemplateDetailScreen;
