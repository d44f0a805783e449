import { Skeleton } from '../../../components';
import { CELL_HEIGHT } from './layout';

const ROW_HEIGHTS = Array(10).fill(CELL_HEIGHT);

const GridSkeleton = () => <Skeleton cardHeights={ROW_HEIGHTS} rowCount={0} />;

export default GridSkeleton;
