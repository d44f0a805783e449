import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Row from '../layout/Row';
import Text from '../Text';
import IconButton from './IconButton';

/** `label` names the quantity for screen readers. */
const Stepper = ({ label, value, onChange, min = 0, max = Infinity, step = 1 }) => {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <IconButton
        icon="minus"
        label={t('actions.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="figure" align="center" isNumeric aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={t('actions.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  value: { minWidth: 28 },
});

export default Stepper;
