import { Refusal } from './refusal.js';

const GRANTS = {
  owner: ['project.manage', 'members.manage', 'roadmap.edit', 'work.edit', 'people.edit'],
  member: ['work.edit', 'people.edit'],
  viewer: [],
};

const DENIALS = {
  'project.manage': 'Only an owner can change the project’s settings.',
  'members.manage': 'Only an owner can manage members.',
  'roadmap.edit': 'Only an owner can change the roadmap.',
};

export const can = (role, permission) => GRANTS[role]?.includes(permission) ?? false;

export function requirePermission(role, permission) {
  if (can(role, permission)) return;
  const message =
    DENIALS[permission] ?? 'You are a viewer in this project, so you can’t change it.';
  throw new Refusal('forbidden', message);
}
