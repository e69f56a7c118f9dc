// A problem that whoever runs the server can fix. It is printed as a message, without a stack.

export class SetupError extends Error {}
