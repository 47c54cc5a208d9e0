export const insightsHandlers = { commands: {}, queries: {} };
