import { capitalized, ROLES, STAGES } from '@startup-workspace/domain';

export const titlesOf = (values) =>
  Object.fromEntries(values.map((value) => [value, capitalized(value)]));

export const STAGE_TITLES = titlesOf(STAGES);

export const ROLE_TITLES = titlesOf(ROLES);
