export const spreadsheetsHandlers = { commands: {}, queries: {} };
