import helmet from 'helmet';
import { toIso } from '../../rules/time.js';

/** Clients use X-Server-Time to measure clock skew and to tell this server from a captive portal. */
export const createApiHeaders = (getTime) => (request, response, next) => {
  response.locals.now = toIso(getTime());
  response.setHeader('X-Server-Time', response.locals.now);
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader('X-Content-Type-Options', 'nosniff');
  response.setHeader('Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'");
  next();
};

export const createPageHeaders = ({ publicUrl }) =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        // The QR decoder is WebAssembly, and locally stored files are loaded from blob: URLs.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: publicUrl.startsWith('https:') ? [] : null,
      },
    },
  });
