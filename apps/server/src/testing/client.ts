import { toHttpRequest } from '@pos/core';

/** A program that uses the API as one signed-in person. */
export function createClient(url, token?, businessId?) {
  function send(endpoint, input = {}, headers = {}) {
    const { method, url: path, body, file } = toHttpRequest(endpoint, input, businessId);
    return fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body ? JSON.stringify(body) : file,
    });
  }
  return {
    token,
    send,
    /** The answer, checked against the endpoint's declared output. Throws on a refusal. */
    async call(endpoint, input = {}, headers = {}) {
      const response = await send(endpoint, input, headers);
      if (!response.ok) throw new Error(`${endpoint.path}: ${response.status} ${await response.text()}`);
      if (typeof endpoint.output === 'string') return Buffer.from(await response.arrayBuffer());
      const answer = await response.json();
      endpoint.output.parse(answer);
      return answer;
    },
    /** The problem. Throws if the request succeeds. */
    async refusal(endpoint, input = {}, headers = {}) {
      const response = await send(endpoint, input, headers);
      if (!response.headers.get('content-type')?.startsWith('application/problem+json')) {
        throw new Error(`${endpoint.path}: expected a refusal, got ${response.status} ${await response.text()}`);
      }
      return response.json();
    },
  };
}
