import { useApiQuery, useApiList } from './useApiQuery';
import { useApiMutation } from './useApiMutation';

export const useApplications = () =>
  useApiList(['applications'], (api, page) => api.applications.list(page));
export const useApplicants = (openingId) =>
  useApiList(['applicants', openingId], (api, page) =>
    api.applications.listForOpening(openingId, page),
  );
export const useApplication = (id) =>
  useApiQuery(['application', id], (api) => api.applications.get(id));

export const useApply = (openingId) =>
  useApiMutation((api, input) => api.applications.create(openingId, input));
export const useSetApplicationStatus = (id) =>
  useApiMutation((api, status) => api.applications.setStatus(id, status));
