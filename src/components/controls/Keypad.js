import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { radius, sizes, useStyles } from '../../theme';
import { getDecimalSeparator } from '../../utils/numbers';
import Icon from '../Icon';
import Column from '../layout/Column';
import Row from '../layout/Row';
import useIsShortScreen from '../layout/useIsShortScreen';
import Text from '../Text';
import Touchable from './Touchable';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
];

/** Calls `onKeyPress` with a digit, `.` or `backspace`. Pass a stable callback to skip renders. */
const Keypad = ({ onKeyPress }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const height = useIsShortScreen() ? sizes.touchTarget : sizes.key;
  const labels = { '.': t('keypad.decimalSeparator'), backspace: t('keypad.backspace') };

  const pressKey = key => {
    haptics.playKeyPress();
    onKeyPress(key);
  };

  return (
    <Column gap="sm">
      {KEY_ROWS.map(keys => (
        <Row key={keys[0]} gap="sm">
          {keys.map(key => (
            <Touchable
              key={key}
              aria-label={labels[key] ?? key}
              onPress={() => pressKey(key)}
              style={[styles.key, { height }]}
            >
              {key === 'backspace' ? (
                <Icon name="backspace-outline" size={26} />
              ) : (
                <Text variant="title" weight="semibold">
                  {key === '.' ? getDecimalSeparator() : key}
                </Text>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    key: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
      backgroundColor: colors.surfaceMuted,
    },
  });

export default memo(Keypad);
