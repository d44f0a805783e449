import ScrollContent from '../layout/ScrollContent';
import OfflineBanner from './OfflineBanner';
import useQueryState from './useQueryState';

/**
 * Renders `children(data)` with the loading, error and offline states of `query`, and refetches
 * when the screen regains focus. With `isScrollable={false}` the children lay themselves out.
 */
const QueryView = ({ query, skeleton, isScrollable = true, hasOfflineBanner = true, children }) => {
  const { placeholder, refreshControl } = useQueryState(query, skeleton);
  if (placeholder) {
    return placeholder;
  }
  const content = children(query.currentData);
  return (
    <>
      {hasOfflineBanner && <OfflineBanner query={query} />}
      {isScrollable ? (
        <ScrollContent refreshControl={refreshControl}>{content}</ScrollContent>
      ) : (
        content
      )}
    </>
  );
};

export default QueryView;
