import { ApiFailure } from '../../api/ApiFailure';
import { Syncer } from '../Syncer';
import { versionAfter } from '../versions';

/** A server and its devices in memory. A notebook's content is the list of the edits made to it. */
export function aWorld(random: () => number) {
  const server = new Map();
  const world = { server, faults: 0, meanwhile: () => {}, addDevice };
  let serial = 0;

  /** A call can be lost on the way there or back, and users write on while it is under way. */
  async function call(work) {
    world.meanwhile();
    if (random() < world.faults) throw new ApiFailure('unreachable');
    const result = work();
    world.meanwhile();
    if (random() < world.faults) throw new ApiFailure('unreachable');
    return result;
  }

  function write(id, version, fields) {
    if (server.has(id) && server.get(id).version !== version) throw new ApiFailure('conflict');
    server.set(id, {
      id,
      title: id,
      version: versionAfter(server.get(id)?.version),
      writeId: null,
      ...fields,
    });
    return server.get(id);
  }

  function addDevice() {
    const notebooks = new Map();
    const records = new Map();
    const purged = new Set();
    const skew = (random() - 0.5) * 1e10;
    const put = (id, edits, deletedAt = undefined) =>
      notebooks.set(id, {
        title: id,
        edits,
        deletedAt,
        updatedAt: skew + ++serial,
        revision: (notebooks.get(id)?.revision ?? 0) + 1,
      });
    const forget = (id) => [records, purged].forEach((each) => each.delete(id));
    const ports = {
      listLocal: async () =>
        [...new Set([...notebooks.keys(), ...records.keys()])].map((id) => {
          if (!records.has(id)) records.set(id, { accountId: 'user' });
          return { id, notebook: notebooks.get(id), record: records.get(id), purged: purged.has(id) };
        }),
      isOpen: () => random() < world.faults,
      writeRecord: async (id, record) => void (record ? records.set(id, record) : forget(id)),
      async replace({ id, version, binned }, edits, revision) {
        if (notebooks.get(id)?.revision !== revision) return false;
        put(id, edits, binned ? 1 : undefined);
        purged.delete(id);
        records.set(id, { accountId: 'user', version, revision: notebooks.get(id).revision });
        return true;
      },
      async remove(id, revision) {
        if (notebooks.get(id)?.revision !== revision) return false;
        forget(id);
        return notebooks.delete(id);
      },
      keepConflictCopy: async (id, edits) => void put(`copy${++serial}`, edits ?? notebooks.get(id).edits),
      listRemote: () => call(() => [...server.values()]),
      async upload(id, version, writeId) {
        const { edits, deletedAt } = notebooks.get(id);
        return call(() => write(id, version, { edits, writeId, binned: !!deletedAt }));
      },
      download: ({ id, version }) =>
        call(() => {
          if (server.get(id).version !== version) throw new ApiFailure('conflict');
          return server.get(id).edits;
        }),
      purge: ({ id, version }) => call(() => write(id, version, { purged: true, edits: [] })),
    };
    const syncer = new Syncer('user', ports);
    return {
      notebooks,
      syncer,
      put,
      conflicts: () => syncer.files.get().flatMap(({ rival }) => rival ?? []),
      purge(id) {
        notebooks.delete(id);
        if (records.has(id)) purged.add(id);
      },
    };
  }
  return world;
}
