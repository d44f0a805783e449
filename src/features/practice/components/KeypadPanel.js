import { BottomBar, Column, Keypad, Row, Text } from '../../../components';
import { formatScore, formatScoreText } from '../../disciplines/scores';

/** The keypad under the score being typed. `input` is the result of `useScoreText`. */
const KeypadPanel = ({ label, input, discipline, errorMessage, accessory, children }) => (
  <BottomBar>
    <Row>
      <Column flex={1}>
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        <Text
          variant="display"
          color={input.text ? 'text' : 'textMuted'}
          isNumeric
          aria-live="polite"
        >
          {formatScoreText(input.text) || formatScore(input.score, discipline)}
        </Text>
      </Column>
      {accessory}
    </Row>
    {Boolean(errorMessage) && (
      <Text role="alert" variant="bodySmall" weight="medium" color="danger">
        {errorMessage}
      </Text>
    )}
    <Keypad onKeyPress={input.pressKey} />
    {children}
  </BottomBar>
);

export default KeypadPanel;
