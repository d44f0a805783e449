import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetWaiverTemplateQuery } from '../../../api';
import { QueryScreen, Screen, UnderlineTabs } from '../../../components';
import WaiverAthleteList from '../components/WaiverAthleteList';
import WaiverTemplateMenu from '../components/WaiverTemplateMenu';
import WaiverVersionList from '../components/WaiverVersionList';
import { formatTemplateDetails } from '../waivers';

const WaiverTemplateDetailScreen = ({ route }) => {
  const { t } = useTranslation('waivers');
  const { templateId } = route.params;
  const templateQuery = useGetWaiverTemplateQuery({ templateId });
  const [selectedTab, setSelectedTab] = useState(null);

  const renderDetail = ({ template, versions, athleteCount, signedCount }) => {
    const tabs = template.isArchived ? ['signed', 'versions'] : ['unsigned', 'signed', 'versions'];
    const tab = tabs.includes(selectedTab) ? selectedTab : tabs[0];
    const totals = { unsigned: athleteCount - signedCount, signed: signedCount };
    return (
      <Screen
        title={template.title}
        subtitle={template.isArchived ? t('archived') : formatTemplateDetails(template)}
        actions={<WaiverTemplateMenu template={template} />}
      >
        <UnderlineTabs
          value={tab}
          onChange={setSelectedTab}
          options={tabs.map(value => ({
            value,
            label: t(`templates.${value}Tab`, { total: totals[value] }),
          }))}
        />
        {tab === 'versions' ? (
          <WaiverVersionList versions={versions} />
        ) : (
          <WaiverAthleteList templateId={templateId} isSigned={tab === 'signed'} />
        )}
      </Screen>
    );
  };

  return (
    <QueryScreen query={templateQuery} title={t('read.title')}>
      {renderDetail}
    </QueryScreen>
  );
};

export default WaiverTemplateDetailScreen;
