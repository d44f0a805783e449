import { useTranslation } from 'react-i18next';
import { useGetDrillQuery } from '../../../api';
import {
  Banner,
  Button,
  Card,
  IconButton,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  Skeleton,
  useAction,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import openVideoLink from '../../../utils/openVideoLink';
import { getFirstName, getPersonName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';
import { useCurrentUser } from '../../auth/hooks';
import { useCurrentClub } from '../../clubs/hooks';
import { describeAssignment } from '../assignmentStatus';
import DrillImage from '../components/DrillImage';
import DrillProgressBar from '../components/DrillProgressBar';
import MarkDoneButton from '../components/MarkDoneButton';
import RichText from '../components/RichText';

const DrillDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation('drills');
  const { drillId } = route.params;
  const { browser } = useServices();
  const user = useCurrentUser();
  const { timezone } = useCurrentClub();
  const query = useGetDrillQuery({ drillId });
  const { drill, ownAssignments = [], canAssign, canEdit } = query.currentData ?? {};
  const [openVideo] = useAction(() => openVideoLink(drill.videoUrl, browser));

  const openScreen = name => navigation.navigate(name, { drillId });
  const getDependentName = ({ athlete }) =>
    athlete.id === user.id ? null : getFirstName(athlete.name);

  const renderStatus = assignment => {
    const { text, icon, tone } = describeAssignment(assignment, timezone);
    const message = joinDetails(getDependentName(assignment), text);
    return <Banner key={assignment.id} icon={icon} tone={tone} message={message} />;
  };

  const renderImage = image => <DrillImage key={image.id} image={image} title={drill.title} />;

  const renderDrill = () => (
    <>
      {ownAssignments.map(renderStatus)}
      {drill.images.slice(0, 1).map(renderImage)}
      <ListGroup>
        {canAssign && (
          <ListRow
            icon="account-check-outline"
            title={t('progress.title')}
            onPress={() => openScreen('DrillProgress')}
          >
            <DrillProgressBar drill={drill} />
          </ListRow>
        )}
        {drill.videoUrl !== null && (
          <ListRow role="link" icon="play" title={t('detail.watchVideo')} onPress={openVideo} />
        )}
      </ListGroup>
      <Card>
        <RichText html={drill.bodyHtml} />
      </Card>
      {drill.images.slice(1).map(renderImage)}
    </>
  );

  const footer = (canAssign || ownAssignments.length > 0) && (
    <>
      {ownAssignments.map(assignment => (
        <MarkDoneButton
          key={assignment.id}
          assignment={assignment}
          athleteName={getDependentName(assignment)}
        />
      ))}
      {canAssign && (
        <Button
          variant={ownAssignments.length > 0 ? 'secondary' : 'primary'}
          icon="account-plus-outline"
          label={t('assign.title')}
          onPress={() => openScreen('AssignDrill')}
        />
      )}
    </>
  );

  return (
    <Screen
      title={drill?.title ?? t('detail.title')}
      subtitle={drill && getPersonName(drill.author)}
      actions={
        canEdit && (
          <IconButton
            icon="pencil-outline"
            label={t('form.editTitle')}
            onPress={() => openScreen('DrillForm')}
          />
        )
      }
      footer={footer}
    >
      <QueryView query={query} skeleton={<Skeleton cardHeights={[220, 260]} rowCount={0} />}>
        {renderDrill}
      </QueryView>
    </Screen>
  );
};

export default DrillDetailScreen;
