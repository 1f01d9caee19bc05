export { deliverMail as runTask } from '../../mail/deliver.js';

export const name = 'send_mail';
