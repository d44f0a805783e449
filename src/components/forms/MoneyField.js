import Text from '../Text';
import TextField from './TextField';

/** Holds text in the major unit. Validate it with `buildMoneySchema` and convert with `toCents`. */
const MoneyField = ({ currency, ...props }) => (
  <TextField
    inputMode="decimal"
    selectTextOnFocus
    trailing={
      <Text variant="bodySmall" weight="semibold" color="textMuted">
        {currency}
      </Text>
    }
    {...props}
  />
);

export default MoneyField;
