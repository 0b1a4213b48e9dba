import type {BackupServer, Round} from '@/model/sync/backupTypes';
import type {Caller} from '@/model/sync/protocol';

/** Names the tablet in each call. Only an answer raises the count, since a call may never arrive. */
export const countedCalls = (
  server: BackupServer,
  {tablet, calls}: Caller,
): Pick<Round, 'pack' | 'pull'> => {
  const counted = async <Reply>(call: (caller: Caller) => Promise<Reply>) => {
    const claimed = calls;
    const reply = await call({tablet, calls});
    calls = Math.max(calls, claimed + 1);
    return reply;
  };
  return {
    pack: (type, records) => {
      const send = server.pack(type, records);
      return () => counted(send);
    },
    pull: since => counted(caller => server.pull(since, caller)),
  };
};
