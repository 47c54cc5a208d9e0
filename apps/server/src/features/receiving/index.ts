export const receivingHandlers = { commands: {}, queries: {} };
