import { memo } from 'react';
import GridCell from '../grid/GridCell';
import { getFrame } from '../grid/layout';

const FreeSlotCell = ({ lane, row, price, isSelected, onToggleSlot }) => (
  <GridCell
    role="checkbox"
    aria-checked={isSelected}
    aria-label={`${lane.name}, ${row.label}, ${price}`}
    variant={isSelected ? 'selected' : 'free'}
    frame={getFrame([row])}
    icon={isSelected && 'check'}
    text={!isSelected && price}
    onPress={() => onToggleSlot(lane.id, row)}
  />
);

export default memo(FreeSlotCell);
