// Apart from the main entry so that the phone can load zod after Today is on screen.
export * from './accounts.js';
export * as fields from './fields.js';
export * from './parse.js';
export * from './records.js';
export * from './writes.js';
