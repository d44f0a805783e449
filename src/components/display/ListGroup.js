import { Children, Fragment } from 'react';
import Card from './Card';
import Divider from './Divider';

/** A card of a few rows with dividers. Lists that grow use `VirtualList` or `QueryList`. */
const ListGroup = ({ children }) => {
  const rows = Children.toArray(children);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card isFlush>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
};

export default ListGroup;
