import Screen from '../layout/Screen';
import useQueryState from './useQueryState';

/**
 * For a screen whose header, footer or form needs the data of `query`: `children(data)` renders the
 * whole `Screen`. Until then, the loading or error state shows under a header with `headerProps`.
 */
const QueryScreen = ({ query, skeleton, children, ...headerProps }) => {
  const { placeholder } = useQueryState(query, skeleton);
  return placeholder ? (
    <Screen {...headerProps}>{placeholder}</Screen>
  ) : (
    children(query.currentData)
  );
};

export default QueryScreen;
