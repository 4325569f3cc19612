import { EMBED_PROVIDERS } from '@levelpitch/domain/embeds.js';
import helmet from 'helmet';

// A file is held as a blob or data address between being picked and being uploaded.
const OWN_AND_PICKED = ["'self'", 'blob:', 'data:'];

export const setSecurityHeaders = ({ publicUrl }) =>
  helmet({
    crossOriginResourcePolicy: { policy: 'same-site' },
    contentSecurityPolicy: {
      directives: {
        imgSrc: OWN_AND_PICKED,
        mediaSrc: OWN_AND_PICKED,
        frameSrc: Object.values(EMBED_PROVIDERS).map(({ origin }) => origin),
        connectSrc: OWN_AND_PICKED,
        upgradeInsecureRequests: publicUrl.startsWith('https:') ? [] : null,
      },
    },
  });

export function neverCached(_req, res, next) {
  res.set('Cache-Control', 'no-store');
  next();
}
