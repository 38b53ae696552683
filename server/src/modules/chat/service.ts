export { eitherHasBlocked, hasBlocked } from './blocks';
export {
  addMembers,
  createConversation,
  deleteConversation,
  openPairConversation,
  removeMember,
  renameConversation,
} from './members';
export { deleteMessages, sendMessage } from './messages';
