import { useEffect } from 'react';

/** Navigates to the provider's `url`. The server's callback redirects back to the app. */
export function ProviderFlow({ url }) {
  useEffect(() => window.location.assign(url), [url]);
  return null;
}
