export const expensesHandlers = { commands: {}, queries: {} };
