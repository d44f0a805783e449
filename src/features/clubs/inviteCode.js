/** "K7M2 PQ9X"; the server ignores the space. */
export const formatInviteCode = inviteCode => inviteCode.match(/.{1,4}/g).join(' ');
