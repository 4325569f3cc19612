import { RefreshControl } from 'react-native';
import { colors } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { queryClient } from '../../services/cache';

/** Returns a scroll view's `refreshControl`, which refetches every query of the focused screen. */
export function useRefreshControl() {
  const refreshAction = useAction(() => queryClient.refetchQueries({ type: 'active' }));
  return (
    <RefreshControl
      refreshing={refreshAction.isBusy}
      onRefresh={refreshAction.run}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.raised}
    />
  );
}
