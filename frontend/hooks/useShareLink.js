import { Share } from 'react-native';
import { useAction } from './useAction';

/** Opens the system's share sheet. Android ignores `url`, so the link is sent as `message`. */
export const useShareLink = (url) => useAction(() => Share.share({ message: url }));
