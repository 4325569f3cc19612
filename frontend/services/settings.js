import { encodePath } from './client';

export const createSettingsService = (client) => ({
  getOperator: () => client.get('/operator'),
  changePassword: (input) => client.post('/account/password', input),
  requestEmailChange: (input) => client.post('/account/email/change', input),
  confirmEmailChange: (input) => client.post('/account/email/change/confirm', input),
  listSessions: (query) => client.list('/account/sessions', query),
  endSession: (id) => client.delete(encodePath`/account/sessions/${id}`),
  endOtherSessions: () => client.delete('/account/sessions'),
  exportData: () => client.get('/account/export'),
  deleteAccount: (input) => client.delete('/account', input),
});
