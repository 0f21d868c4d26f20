/** A problem that the person starting the server can fix. It is printed as one line, with no stack. */
export class StartupError extends Error {}
