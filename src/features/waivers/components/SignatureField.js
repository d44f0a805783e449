import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Field, Text, TextButton } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { radius, spacing, useStyles } from '../../../theme';

/** A form field whose value is the drawn image file. The parent must not scroll while drawing. */
const SignatureField = ({ control, name, onDrawingChange }) => {
  const { t } = useTranslation('waivers');
  const styles = useStyles(createStyles);
  const { SignaturePad } = useServices();
  const { field, fieldState } = useController({ control, name });
  const [padKey, setPadKey] = useState(0);

  const startStroke = () => {
    Keyboard.dismiss();
    onDrawingChange(true);
  };

  const endStroke = () => onDrawingChange(false);

  const saveDrawing = file => {
    endStroke();
    field.onChange(file);
  };

  const clearDrawing = () => {
    setPadKey(padKey + 1);
    saveDrawing(null);
  };

  return (
    <Field label={t('sign.signature')} error={fieldState.error}>
      <View onTouchCancel={endStroke} style={[styles.pad, fieldState.invalid && styles.invalid]}>
        <SignaturePad key={padKey} onStrokeStart={startStroke} onChange={saveDrawing} />
        <View style={styles.baseline}>
          <Text variant="caption" color="ink">
            {t('sign.signatureHint')}
          </Text>
        </View>
        {field.value && (
          <TextButton
            icon="eraser"
            color="ink"
            label={t('sign.clear')}
            onPress={clearDrawing}
            style={styles.clearButton}
          />
        )}
      </View>
    </Field>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    pad: {
      height: 190,
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: radius.control,
      borderColor: colors.border,
      backgroundColor: colors.paper,
    },
    invalid: { borderColor: colors.danger },
    baseline: {
      position: 'absolute',
      right: spacing.lg,
      bottom: spacing.md,
      left: spacing.lg,
      paddingTop: spacing.xs,
      borderTopWidth: 1,
      borderColor: colors.ink,
      opacity: 0.65,
      pointerEvents: 'none',
    },
    clearButton: { position: 'absolute', top: 0, right: spacing.md },
  });

export default SignatureField;
