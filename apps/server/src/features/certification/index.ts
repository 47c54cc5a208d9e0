export const certificationHandlers = { commands: {}, queries: {} };
