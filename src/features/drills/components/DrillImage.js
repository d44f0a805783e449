import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Card, FileViewer } from '../../../components';

/** @param {{image: import('../../../api/generated/types').Upload}} props */
const DrillImage = ({ image, title }) => {
  const { t } = useTranslation('drills');
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <Card isFlush aria-label={t('detail.enlargeImage')} onPress={() => setIsEnlarged(true)}>
        <Image source={{ uri: image.url }} resizeMode="contain" style={styles.image} />
      </Card>
      <FileViewer
        file={isEnlarged ? image : null}
        title={title}
        onClose={() => setIsEnlarged(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 1.6 },
});

export default DrillImage;
