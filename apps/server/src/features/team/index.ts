export const teamHandlers = { commands: {}, queries: {} };
