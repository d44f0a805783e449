import { useTranslation } from 'react-i18next';
import { useListOwnMembershipsQuery } from '../../../api';
import { IconButton, QueryView, Screen, Skeleton } from '../../../components';

/** Shown between sign-in and the first list of the user's clubs. */
const MembershipLoadingScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const membershipsQuery = useListOwnMembershipsQuery();
  const skeleton = <Skeleton cardHeights={[188, 92]} rowCount={3} />;
  return (
    <Screen
      title={t('appName')}
      isRoot
      actions={
        <IconButton
          icon="cog-outline"
          label={t('settings:title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <QueryView query={membershipsQuery} skeleton={skeleton} isScrollable={false}>
        {() => skeleton}
      </QueryView>
    </Screen>
  );
};

export default MembershipLoadingScreen;
