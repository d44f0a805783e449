import { useTranslation } from 'react-i18next';
import { Avatar, Card, Column, Row, SectionHeader, Text } from '../../../components';
import { formatRelativeTime } from '../../../utils/dates';
import { getPersonName } from '../../../utils/people';

/** @param {{feedback: import('../../../api/generated/types').PracticeFeedback[]}} props */
const FeedbackList = ({ feedback }) => {
  const { t } = useTranslation('practice');
  return (
    <>
      <SectionHeader title={t('feedback.title')} />
      {feedback.map(({ id, author, body, createdAt }) => (
        <Card key={id}>
          <Row>
            <Avatar person={author} />
            <Column flex={1}>
              <Text variant="subheading">{getPersonName(author)}</Text>
              <Text variant="caption" color="textMuted">
                {formatRelativeTime(createdAt)}
              </Text>
            </Column>
          </Row>
          <Text selectable>{body}</Text>
        </Card>
      ))}
    </>
  );
};

export default FeedbackList;
