import { saveExportFile } from '../services/exportFile';
import { useApi } from './useApi';
import { useApiMutation } from './useApiMutation';
import { useApiList, useApiQuery } from './useApiQuery';

const JSON_INDENT = 2;

export const useOperator = () => useApiQuery(['operator'], (api) => api.settings.getOperator());

export const useChangePassword = () =>
  useApiMutation((api, input) => api.settings.changePassword(input), ['sessions']);

export const useRequestEmailChange = () => useApi().settings.requestEmailChange;
export const useConfirmEmailChange = () =>
  useApiMutation((api, input) => api.settings.confirmEmailChange(input));

export const useSessions = () =>
  useApiList(['sessions'], (api, page) => api.settings.listSessions(page));
export const useEndSession = (id) =>
  useApiMutation((api) => api.settings.endSession(id), ['sessions']);
export const useEndOtherSessions = () =>
  useApiMutation((api) => api.settings.endOtherSessions(), ['sessions']);

/** Bypasses the query cache, which would persist the export on the device. */
export function useExportData() {
  const { exportData } = useApi().settings;
  return async () => saveExportFile(JSON.stringify(await exportData(), null, JSON_INDENT));
}

export const useDeleteAccount = () => useApi().settings.deleteAccount;
