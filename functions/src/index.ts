export { enterWorkspace } from './auth/enterWorkspace';
