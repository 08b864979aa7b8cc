export { agentAccepts, agentWrites, customerWrites, messagesOf, reread } from '../../dev/acting';
