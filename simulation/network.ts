const SECOND = 1000;

/** Breaks idempotency on purpose: a command that the server has seen goes to it again under a new id. */
function renamingRepeats(dice) {
  const seen = new Set();
  return async (send, url, request) => {
    if (!url.endsWith('/sync/commands')) return send(url, request);
    const { commands } = JSON.parse(request.body);
    const renamed = commands.map((command) => {
      const id = command.name === 'issueInvoice' && seen.has(command.id) ? dice.id() : undefined;
      seen.add(command.id);
      return id ? { ...command, id, input: { ...command.input, id } } : command;
    });
    const reply = await send(url, { ...request, body: JSON.stringify({ commands: renamed }) });
    const text = renamed.reduce((body, { id }, index) => body.replaceAll(id, commands[index].id), reply.text);
    return { ...reply, text };
  };
}

/** One device's line to the real server. While `day.isStormy`, it loses, repeats and delays requests and replies. */
export function createLine(day) {
  const { dice, timeline, count } = day;
  const carry = day.breaksIdempotency ? renamingRepeats(dice) : (send, url, request) => send(url, request);
  let downUntil = 0;

  async function send(url, { method, headers, body }) {
    // Without keep-alive, so that no request meets a connection that a restart has closed.
    const reply = await fetch(url, { method, body, headers: { ...headers, connection: 'close' } });
    return { status: reply.status, headers: reply.headers, text: await reply.text() };
  }
  const fault = (name, probability) => day.isStormy && dice.chance(probability) && count(name);
  const latency = (name) => (fault(name, 0.06) ? 3 * SECOND + dice.below(40 * SECOND) : 20 + dice.below(300));

  return {
    cut(durationMs) {
      downUntil = Math.max(downUntil, timeline.now() + durationMs);
    },
    mend() {
      downUntil = 0;
    },
    fetch: (url, request) =>
      new Promise((resolve, reject) => {
        const fail = () => void timeline.after(50, () => reject(new TypeError('Network request failed')));
        if (timeline.now() < downUntil || fault('lost requests', 0.05)) return fail();
        if (fault('repeated requests', 0.06)) day.inFlight(dice.below(60 * SECOND), () => carry(send, url, request));
        day.inFlight(latency('late requests'), async () => {
          const { text, ...reply } = await carry(send, url, request);
          if (request.method === 'POST' && fault('server restarts before a reply', 0.004))
            await day.restartServer().then(fail);
          else if (fault('lost replies', 0.07)) fail();
          else timeline.after(latency('late replies'), () => resolve({ ...reply, text: async () => text }));
        });
      }),
  };
}
