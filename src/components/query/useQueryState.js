import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { RefreshControl } from 'react-native';
import { isTransientError } from '../../api/errors';
import { useTheme } from '../../theme';
import ErrorState from '../feedback/ErrorState';
import Skeleton from '../feedback/Skeleton';
import ScrollContent from '../layout/ScrollContent';

const useRefetchOnScreenFocus = query => {
  const navigation = useNavigation();
  const refetchIfIdle = useEffectEvent(() => {
    if (!query.isUninitialized && !query.isFetching) {
      query.refetch();
    }
  });
  useEffect(() => navigation.addListener('focus', () => refetchIfIdle()), [navigation]);
};

const getPlaceholder = (query, skeleton = <Skeleton />) => {
  const hasData = query.currentData !== undefined;
  // Cached content outlives a connection failure, but not a refusal such as 404.
  if (query.isError && !query.isFetching && !(hasData && isTransientError(query.error))) {
    return (
      <ScrollContent>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </ScrollContent>
    );
  }
  return hasData ? null : skeleton;
};

/** Returns the loading or error element of a query, if any, and its pull-to-refresh control. */
const useQueryState = (query, skeleton) => {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  useRefetchOnScreenFocus(query);

  const refreshQuery = async () => {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  };

  return {
    placeholder: getPlaceholder(query, skeleton),
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshQuery}
        tintColor={colors.accentText}
        colors={[colors.onAccent]}
        progressBackgroundColor={colors.accent}
      />
    ),
  };
};

export default useQueryState;
