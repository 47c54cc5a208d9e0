/** Something that the person who runs the server can put right. The command line prints it without a stack trace. */
export class OperatorError extends Error {}

/** Another process holds the embedded database. */
export class FolderInUse extends OperatorError {}
