import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import Touchable from '../controls/Touchable';
import Icon from '../Icon';
import Text from '../Text';
import Field from './Field';

const CheckboxField = ({ control, name, label }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error}>
      <Touchable
        role="checkbox"
        aria-checked={field.value}
        onPress={() => field.onChange(!field.value)}
        style={styles.row}
      >
        <Icon
          name={field.value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={field.value ? 'accentText' : 'textMuted'}
        />
        <Text variant="bodySmall" style={styles.label}>
          {label}
        </Text>
      </Touchable>
    </Field>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  label: { flex: 1 },
});

export default CheckboxField;
