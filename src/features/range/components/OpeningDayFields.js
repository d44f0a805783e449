import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  CARD_PADDING,
  Column,
  IconButton,
  Row,
  SwitchRow,
  TextButton,
  TimeField,
} from '../../../components';
import { formatWeekday } from '../../../utils/dates';

const MINUTE_INTERVAL = 15;
const MAX_PERIODS_PER_DAY = 8;

/** `periods` are this weekday's `{id, index}` within the form's `periods` array. */
const OpeningDayFields = ({ control, weekday, periods, onAdd, onRemove, onCopy }) => {
  const { t } = useTranslation('range');
  const isOpen = periods.length > 0;

  const renderPeriod = ({ id, index }) => (
    <Row key={id} gap="sm" align="flex-start">
      {['opensAt', 'closesAt'].map(name => (
        <TimeField
          key={name}
          control={control}
          name={`periods.${index}.${name}`}
          label={t(`hours.${name}`)}
          minuteInterval={MINUTE_INTERVAL}
          style={styles.field}
        />
      ))}
      {periods.length > 1 && (
        <IconButton
          variant="plain"
          icon="close"
          label={t('hours.removePeriod')}
          onPress={() => onRemove([index])}
          style={styles.removeButton}
        />
      )}
    </Row>
  );

  return (
    <Card isFlush>
      <SwitchRow
        title={formatWeekday(weekday)}
        subtitle={isOpen ? undefined : t('hours.closed')}
        value={isOpen}
        onChange={() => (isOpen ? onRemove(periods.map(period => period.index)) : onAdd())}
      />
      {isOpen && (
        <Column gap="sm" style={styles.periods}>
          {periods.map(renderPeriod)}
          <Row justify="space-between" wrap style={styles.actions}>
            <TextButton
              icon="plus"
              label={t('hours.addPeriod')}
              disabled={periods.length >= MAX_PERIODS_PER_DAY}
              onPress={onAdd}
            />
            <TextButton icon="content-copy" label={t('hours.copy')} onPress={onCopy} />
          </Row>
        </Column>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  periods: { paddingHorizontal: CARD_PADDING },
  field: { flex: 1 },
  removeButton: { marginTop: 24, marginHorizontal: -10 },
  actions: { rowGap: 0, marginTop: -4 },
});

export default OpeningDayFields;
