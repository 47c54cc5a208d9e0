export const purchasesHandlers = { commands: {}, queries: {} };
