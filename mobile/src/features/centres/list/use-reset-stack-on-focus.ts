import { useFocusEffect, useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useCallback } from 'react';

/**
 * Makes the calling screen the only one of its stack. A link from another tab pushes a second list
 * above an open detail page, and Back would then lead through the old pages.
 */
export function useResetStackOnFocus(): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      const state = navigation.getState();
      if (!state || state.routes.length === 1) return;
      navigation.dispatch(
        CommonActions.reset({ ...state, index: 0, routes: state.routes.slice(-1) }),
      );
    }, [navigation]),
  );
}
