import NetInfo from '@react-native-community/netinfo';

/**
 * By default netinfo asks an outside address whether there is internet, which a venue's network does not
 * need. Configuring drops its listeners, so this comes before anything that adds one.
 */
export function stopInternetProbes() {
  NetInfo.configure({ reachabilityShouldRun: () => false });
}
