import type { Channel, ChannelStatus } from '@slam/channel';
import { Refusal, type DisplayInput, type DisplayState, type Role, type Show } from '@slam/rules';
import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { createClient, type Call } from '@/src/api/client';
import { isTemporary, type Credentials } from '@/src/api/request';
import { transport } from '@/src/api/transport';

const READ_AGAIN_MS = 2000;

export type LiveState = {
  /** Its display is the socket's, so for a moment it may name a record that has not been read yet. */
  show: Show | null;
  /** Why the last read failed. */
  error: Error | null;
  status: ChannelStatus;
  projectors: number | null;
};

export type Seat = Credentials & { competitionId: string; role: Role };
export type LiveShow = ReturnType<typeof createLiveShow>;

/** One competition, kept current by its socket and by reading it again whenever its records change. */
export function createLiveShow(seat: Seat, queries: QueryClient) {
  const { competitionId, serverUrl, token, role } = seat;
  const store = createStore<LiveState>(() => ({
    show: null,
    error: null,
    status: 'connecting',
    projectors: null,
  }));
  const client = createClient(seat, () => store.setState({ status: 'sessionEnded' }));
  // Only one read is ever under way, so an older show cannot land on a newer one.
  const reader = new QueryObserver(queries, {
    queryKey: ['show', competitionId, token],
    queryFn: ({ signal }) => client.call('getShow', competitionId, {}, signal),
    refetchOnWindowFocus: false,
    refetchInterval: ({ state }) => isTemporary(state.error) && READ_AGAIN_MS,
  });
  let channel: Channel | undefined;
  let records: Show | undefined;
  let display: DisplayState | undefined;

  function publish() {
    if (records && display) store.setState({ show: { ...records, display } });
  }

  function receiveRecords({ data, error }: { data?: Show; error: Error | null }) {
    if (error !== store.getState().error) store.setState({ error });
    if (!data || data === records) return;
    records = data;
    if (!display || data.display.revision > display.revision) display = data.display;
    publish();
  }

  /** Gives up a read that is under way, since it may have been answered before the change. */
  async function reload() {
    receiveRecords(await reader.refetch());
  }

  /** Lets a read that is under way finish, so that a run of changes cannot starve the screen. */
  async function catchUp(revision: number) {
    const isBehind = () => !records || records.display.revision < revision;
    if (isBehind()) receiveRecords(await reader.refetch({ cancelRefetch: false }));
    if (isBehind()) receiveRecords(await reader.refetch({ cancelRefetch: false }));
  }

  /** Settles once `store` shows what the write did, or what it conflicted with. */
  const call: Call = async (name, id, input) => {
    try {
      const answer = await client.call(name, id, input);
      await reload();
      return answer;
    } catch (error) {
      if (error instanceof Refusal && error.status === 409) await reload();
      throw error;
    }
  };

  function start() {
    const stopReading = reader.subscribe(receiveRecords);
    channel = transport.openChannel({
      serverUrl,
      competitionId,
      token,
      onStatus: (status) => store.setState({ status }),
      onPresence: (projectors) => store.setState({ projectors }),
      onDataChanged: (revision) => void catchUp(revision),
      onState(message, baseline) {
        if (baseline) void (records ? reload() : catchUp(message.display.revision));
        else if (display && message.display.revision <= display.revision) return;
        display = message.display;
        publish();
      },
    });
    return () => {
      channel?.close();
      stopReading();
    };
  }

  return {
    competitionId,
    role,
    serverUrl,
    store,
    client,
    call,
    reload,
    start,
    /** The server's time. */
    now: () => channel?.now() ?? Date.now(),
    /** Resolves to null once the change is stored, or to why it was not. */
    setDisplay: async (input: DisplayInput) =>
      channel ? channel.setDisplay(input) : { code: 'offline', message: 'Not connected yet.' },
    resync: () => channel?.resync(),
    check: () => channel?.check(),
  };
}
