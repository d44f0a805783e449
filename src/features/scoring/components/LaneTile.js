import NumberTile from '../../../components/display/NumberTile';

/** The number in the athlete's lane name, or else the start number. */
const LaneTile = ({ athlete }) => (
  <NumberTile number={athlete.laneName?.match(/\d+/g)?.at(-1) ?? athlete.startNumber} />
);

export default LaneTile;
