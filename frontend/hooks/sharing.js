import { useApiList, useApiQuery } from './useApiQuery';

export const usePublicOpening = (id) =>
  useApiQuery(['publicOpening', id], (api) => api.sharing.getOpening(id));
export const usePublicClub = (id) =>
  useApiQuery(['publicClub', id], (api) => api.sharing.getClub(id));
export const usePublicClubOpenings = (id) =>
  useApiList(['publicClubOpenings', id], (api, page) => api.sharing.listClubOpenings(id, page));
