import helmet from 'helmet';

// A photo is held as a blob or data address between being picked and being uploaded.
const OWN_AND_PICKED = ["'self'", 'blob:', 'data:'];

export const securityHeaders = ({ publicUrl }) =>
  helmet({
    crossOriginResourcePolicy: { policy: 'same-site' },
    contentSecurityPolicy: {
      directives: {
        imgSrc: OWN_AND_PICKED,
        connectSrc: OWN_AND_PICKED,
        upgradeInsecureRequests: publicUrl.startsWith('https:') ? [] : null,
      },
    },
  });

export function neverCached(_req, res, next) {
  res.set('Cache-Control', 'no-store');
  next();
}
