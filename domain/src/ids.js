import { v5 } from 'uuid';

// Stored ids derive from this value, so it can never change.
const NAMESPACE = '5d0c2f0e-6a53-4f0b-9d0e-2b7c41a8e6f3';

/** The same parts give the same id on every device, so two offline phones make one record. */
export const derivedId = (...parts) => v5(parts.join('/'), NAMESPACE);

export const planItemId = (userId, taskId) => derivedId('plan', userId, taskId);

export const successorId = (taskId) => derivedId('successor', taskId);
