import { router } from 'expo-router';
import { openProject } from '@/auth/session';

/** Opens a project on its Today, with no way back to the screens that led there. */
export function enterProject(projectId) {
  openProject(projectId);
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}
