export const issuingHandlers = { commands: {}, queries: {} };
