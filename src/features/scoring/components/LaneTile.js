import { NumberTile } from '../../../components';
import { getLaneNumber } from '../../tournaments/labels';

/** The short name of the athlete's lane, or else the start number. */
const LaneTile = ({ athlete: { laneName, startNumber } }) => (
  <NumberTile number={(laneName && getLaneNumber(laneName)) ?? startNumber} />
);

export default LaneTile;
