import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Chip, Field, Row, SectionHeader } from '../../../components';
import { toggleItem } from '../../../utils/arrays';
import { listDistanceOptions } from '../../bookings/distances';

/** Picks among `lanes`, grouped by distance. The value is an array of lane ids. */
const LaneChoiceField = ({ control, name, label, lanes }) => {
  const { t } = useTranslation('range');
  const { field, fieldState } = useController({ control, name });

  const renderGroup = distance => {
    const groupLanes = lanes.filter(lane => lane.distanceMeters === distance.value);
    const groupIds = groupLanes.map(lane => lane.id);
    const otherIds = field.value.filter(id => !groupIds.includes(id));
    const isComplete = groupIds.every(id => field.value.includes(id));
    return (
      <Card key={distance.label} style={styles.group}>
        <SectionHeader
          isLarge
          title={distance.label}
          actionLabel={isComplete ? t('blocks.selectNone') : t('blocks.selectAll')}
          onAction={() => field.onChange(isComplete ? otherIds : [...otherIds, ...groupIds])}
        />
        <Row gap="sm" wrap style={styles.chips}>
          {groupLanes.map(lane => (
            <Chip
              key={lane.id}
              role="checkbox"
              label={lane.name}
              isSelected={field.value.includes(lane.id)}
              onPress={() => field.onChange(toggleItem(field.value, lane.id))}
            />
          ))}
        </Row>
      </Card>
    );
  };

  return (
    <Field label={label} error={fieldState.error}>
      {listDistanceOptions(lanes).map(renderGroup)}
    </Field>
  );
};

const styles = StyleSheet.create({
  group: { gap: 6, paddingVertical: 10 },
  chips: { rowGap: 0 },
});

export default LaneChoiceField;
