export const PURGE_AFTER_DAYS = 21;

export const FORMER_MEMBER = 'Former member';

/** An owner who has asked for their account to be deleted does not keep a project alive. */
export const isStayingOwner = ({ role, leavingAt }) => role === 'owner' && !leavingAt;

/** Whether a project with these live memberships goes when the user's account does. */
export const isSoleOwner = (memberships, userId) =>
  memberships.some(({ id, role }) => id === userId && role === 'owner') &&
  !memberships.some((other) => other.id !== userId && isStayingOwner(other));
