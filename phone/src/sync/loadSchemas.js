/** zod is large and only writes need it, so it loads after the first screen. */
export const loadSchemas = () => import('@startup-workspace/domain/schemas');
