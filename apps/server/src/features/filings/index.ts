export const filingsHandlers = { commands: {}, queries: {} };
