export const taxpayersHandlers = { commands: {}, queries: {} };
