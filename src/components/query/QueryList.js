import { ActivityIndicator } from 'react-native';
import { getListItems } from '../../api/pagination';
import { useTheme } from '../../theme';
import VirtualList from '../layout/VirtualList';
import OfflineBanner from './OfflineBanner';
import useQueryState from './useQueryState';

/**
 * A `VirtualList` with the states of `QueryView`. It reads an array or the pages of an infinite
 * query, which it extends on scroll; `getItems(data)` selects the items of any other response.
 */
const QueryList = ({
  query,
  skeleton,
  getItems = getListItems,
  hasOfflineBanner = true,
  footer,
  ...props
}) => {
  const { colors } = useTheme();
  const { placeholder, refreshControl } = useQueryState(query, skeleton);
  if (placeholder) {
    return placeholder;
  }

  const fetchNextPage = () => {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  };

  return (
    <>
      {hasOfflineBanner && <OfflineBanner query={query} />}
      <VirtualList
        items={getItems(query.currentData)}
        refreshControl={refreshControl}
        onEndReached={fetchNextPage}
        footer={query.isFetchingNextPage ? <ActivityIndicator color={colors.accentText} /> : footer}
        {...props}
      />
    </>
  );
};

export default QueryList;
