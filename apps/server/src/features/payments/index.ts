export const paymentsHandlers = { commands: {}, queries: {} };
