import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Card, Column, Icon, Row, Text } from '../../../components';
import { radius, useStyles } from '../../../theme';
import { getPersonName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';
import DrillProgressBar from './DrillProgressBar';

/** @param {{drill: import('../../../api/generated/types').DrillSummary}} props */
const DrillCard = ({ drill }) => {
  const { t } = useTranslation('drills');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const [coverImage] = drill.images;

  return (
    <Card onPress={() => navigation.navigate('DrillDetail', { drillId: drill.id })}>
      <Row>
        <View aria-hidden style={styles.cover}>
          <Icon name="school" size={28} color="accentText" />
          {coverImage && <Image source={{ uri: coverImage.url }} style={StyleSheet.absoluteFill} />}
        </View>
        <Column flex={1}>
          <Text variant="subheading">{drill.title}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(getPersonName(drill.author), drill.videoUrl && t('library.hasVideo'))}
          </Text>
        </Column>
        <Icon name="chevron-right" size={20} color="textMuted" />
      </Row>
      <DrillProgressBar drill={drill} />
    </Card>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    cover: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 88,
      height: 60,
      overflow: 'hidden',
      borderRadius: radius.tile,
      backgroundColor: colors.accentBackground,
    },
  });

export default DrillCard;
