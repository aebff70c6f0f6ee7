import { openChannel, type ChannelOptions } from '@slam/channel';
import { Platform } from 'react-native';

/** React Native's socket takes headers, which the DOM's type does not know. */
type NativeSocket = new (url: string, protocols: null, options: { headers: HeadersInit }) => WebSocket;

function openWithHeader(url: string, token: string): WebSocket {
  return new (WebSocket as unknown as NativeSocket)(url, null, {
    headers: { Authorization: `Bearer ${token}` },
  });
}

/** All that leaves the device goes through these two. */
export const transport = {
  fetch: (url: string, init: RequestInit) => fetch(url, init),
  openChannel: (options: ChannelOptions) =>
    openChannel({ ...options, openSocket: Platform.OS === 'web' ? undefined : openWithHeader }),
};
