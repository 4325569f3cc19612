import 'moment/locale/en-gb';

export { default as words } from '@levelpitch/domain/locales/en/index.js';
export { default as notices } from '@levelpitch/domain/locales/en/notices.json';
export { default as account } from './account.json';
export { default as applications } from './applications.json';
export { default as auth } from './auth.json';
export { default as chat } from './chat.json';
export { default as common } from './common.json';
export { default as errors } from './errors.json';
export { default as feed } from './feed.json';
export { default as finding } from './finding.json';
export { default as legal } from './legal.json';
export { default as notifications } from './notifications.json';
export { default as openings } from './openings.json';
export { default as pages } from './pages.json';
export { default as privacy } from './privacy.json';
export { default as profile } from './profile.json';
