export const backupsHandlers = { commands: {}, queries: {} };
