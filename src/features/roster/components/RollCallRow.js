import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, ListRow, Row, Touchable } from '../../../components';
import { radius, sizes, useTheme } from '../../../theme';
import { getPersonName } from '../../../utils/people';
import { ATTENDANCE_STATUSES, STATUS_APPEARANCES } from '../attendance';

const RollCallRow = ({ athlete, status, onChange }) => {
  const { t } = useTranslation('roster');
  const { colors } = useTheme();
  const name = getPersonName(athlete);

  const renderOption = option => {
    const { icon, tone } = STATUS_APPEARANCES[option];
    const isSelected = option === status;
    return (
      <Touchable
        key={option}
        role="radio"
        aria-label={`${name}: ${t(`statuses.${option}`)}`}
        aria-checked={isSelected}
        onPress={() => onChange(option)}
        style={[
          styles.option,
          { backgroundColor: isSelected ? colors[tone] : colors.surfaceMuted },
        ]}
      >
        <Icon name={icon} size={20} color={isSelected ? 'background' : 'textMuted'} />
      </Touchable>
    );
  };

  return (
    <ListRow
      title={name}
      subtitle={status ? t(`statuses.${status}`) : t('rollCall.unmarked')}
      trailing={
        <Row role="radiogroup" gap="xs">
          {ATTENDANCE_STATUSES.map(renderOption)}
        </Row>
      }
    />
  );
};

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.tile,
  },
});

export default RollCallRow;
