/** Every operation in the server's own OpenAPI description, with its parameters and body as one object's schema. */
export async function readOperations(url) {
  const { paths } = await (await fetch(`${url}/api/openapi.json`)).json();
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { operationId, parameters, requestBody, responses, security }]) => {
      const body = requestBody?.content['application/json']?.schema;
      const named = parameters.filter(({ name }) => name !== 'businessId');
      const parts = path.replace(/^\/api\/(businesses\/\{businessId\}\/)?/, '').split('/');
      return {
        name: operationId,
        method: method.toUpperCase(),
        path,
        /** What its `{id}`, or the items that it lists, are: "documents" in `documents/{id}/pdf`. */
        subject: parts.at(parts.includes('{id}') ? parts.indexOf('{id}') - 1 : -1),
        isPublic: security?.length === 0,
        takesJson: body !== undefined,
        takesFile: requestBody !== undefined && !body,
        answer: responses[200].content['application/json']?.schema,
        input: {
          type: 'object',
          properties: { ...Object.fromEntries(named.map(({ name, schema }) => [name, schema])), ...body?.properties },
          required: [...named.filter(({ required }) => required).map(({ name }) => name), ...(body?.required ?? [])],
        },
      };
    }),
  );
}

const encode = (value) =>
  encodeURIComponent((typeof value === 'object' ? JSON.stringify(value) : String(value)).toWellFormed());

/** The path and the body for an input, however wrong it is. */
export function requestOf({ path, method, takesJson }, input, businessId) {
  const rest = { ...input };
  const filled = path.replace('{businessId}', businessId).replace(/\{(\w+)\}/g, (_, name) => {
    const value = encode(rest[name]);
    delete rest[name];
    return value;
  });
  if (takesJson) return { method, path: filled, body: JSON.stringify(rest) };
  const query = Object.entries(rest).flatMap(([name, value]) =>
    [value ?? []].flat().map((one) => `${name}=${encode(one)}`),
  );
  return { method, path: query.length > 0 ? `${filled}?${query.join('&')}` : filled };
}
