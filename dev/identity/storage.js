/** oidc-provider's adapter, in memory. It forgets sessions, so each check can be another person's. */
export function createStorage(model) {
  const records = new Map();
  return {
    async upsert(id, payload) {
      if (model !== 'Session') records.set(id, payload);
    },
    find: async (id) => records.get(id),
    findByUid: async () => undefined,
    destroy: async (id) => records.delete(id),
    async consume(id) {
      records.get(id).consumed = true;
    },
    async revokeByGrantId(grantId) {
      for (const [id, record] of records) if (record.grantId === grantId) records.delete(id);
    },
  };
}
