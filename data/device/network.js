import NetInfo from '@react-native-community/netinfo';

/**
 * Tells `listener` whether the server can be reached: once soon, then at each
 * change. NetInfo has one configuration, so a new watch ends the one before.
 */
export function watchConnection(serverUrl, listener) {
  let wasOnline;
  // Left alone, NetInfo asks Google, which says nothing of a server in the church office.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });
  const unsubscribe = NetInfo.addEventListener((state) => {
    // Either is null while it is still unknown.
    const isOnline =
      state.isConnected !== false && state.isInternetReachable !== false;
    if (isOnline !== wasOnline) {
      wasOnline = isOnline;
      listener(isOnline);
    }
  });
  return () => {
    unsubscribe();
    NetInfo.configure({reachabilityShouldRun: () => false});
  };
}
