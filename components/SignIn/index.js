export { CodeStep } from './CodeStep';
export { EmailStep } from './EmailStep';
export { OrganisationStep } from './OrganisationStep';
