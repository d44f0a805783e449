import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, Icon, IconTile, ProgressBar, Row, Text } from '../../../components';
import { formatTemplateDetails } from '../waivers';

/** @param {{coverage: import('../../../api/generated/types').WaiverCoverage}} props */
const CoverageCard = ({ coverage: { template, athleteCount, signedCount }, onPress }) => {
  const { t } = useTranslation('waivers');
  const summary = t('templates.coverage', { signedCount, athleteCount });
  const obligation = template.isRequired ? 'required' : 'optional';
  const state = template.isArchived ? 'archived' : obligation;
  return (
    <Card onPress={onPress}>
      <Row>
        <IconTile icon="file-sign" tone={template.isArchived ? 'neutral' : 'accent'} />
        <Column flex={1}>
          <Text variant="subheading">{template.title}</Text>
          <Text variant="caption" color="textMuted">
            {formatTemplateDetails(template)}
          </Text>
        </Column>
        <Icon name="chevron-right" size={20} color="textMuted" />
      </Row>
      <ProgressBar fraction={signedCount / Math.max(athleteCount, 1)} label={summary} />
      <Row justify="space-between" wrap>
        <Text variant="bodySmall" weight="medium" isNumeric>
          {summary}
        </Text>
        <Badge tone={state === 'required' ? 'accent' : 'neutral'} label={t(state)} />
      </Row>
    </Card>
  );
};

export default CoverageCard;
