import { Column, Text } from '../../../components';

/** A signed `delta` above the running `total` that it led to. */
const LedgerChange = ({ delta, total, formatValue }) => (
  <Column align="flex-end">
    <Text weight="bold" color={delta > 0 ? 'success' : 'text'} isNumeric>
      {(delta > 0 ? '+' : '−') + formatValue(Math.abs(delta))}
    </Text>
    <Text variant="caption" color="textMuted" isNumeric>
      {formatValue(total)}
    </Text>
  </Column>
);

export default LedgerChange;
