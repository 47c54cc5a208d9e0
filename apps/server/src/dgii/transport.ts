import { DgiiFailure } from './failure';

/** Room for a remark on each line of the longest invoice. */
const MAX_REPLY_BYTES = 1024 * 1024;

export interface DgiiRequest {
  url: string;
  token?: string;
  accept?: string;
  /** Makes the request a POST. */
  file?: { name: string; xml: string };
}

export interface Reply {
  status: number;
  text: string;
}

export function formOf({ name, xml }: NonNullable<DgiiRequest['file']>): FormData {
  const form = new FormData();
  form.append('xml', new Blob([xml], { type: 'text/xml' }), name);
  return form;
}

async function readText(response: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > MAX_REPLY_BYTES) throw new DgiiFailure('unexpected', `HTTP ${response.status}: the reply is too large`);
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** fetch says only "fetch failed", and keeps what happened in the cause. */
function networkReason(error: unknown): string {
  const cause = error instanceof Error ? (error.cause ?? error) : error;
  return cause instanceof Error ? cause.message || ('code' in cause ? String(cause.code) : cause.name) : String(cause);
}

/** HTTP to DGII, bounded in time and size. Redirects are not followed, so a token goes only where it was meant to. */
export class Transport {
  private readonly inFlight = new Set<AbortController>();
  private closed = false;

  constructor(private readonly timeoutMs: number) {}

  async send({ url, token, file, accept = 'application/json' }: DgiiRequest): Promise<Reply> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(`No reply in ${this.timeoutMs / 1000} s`), this.timeoutMs);
    this.inFlight.add(controller);
    if (this.closed) this.close();
    try {
      const response = await fetch(url, {
        method: file ? 'POST' : 'GET',
        headers: { accept, ...(token && { authorization: `Bearer ${token}` }) },
        body: file && formOf(file),
        redirect: 'manual',
        signal: controller.signal,
      });
      return { status: response.status, text: await readText(response) };
    } catch (error) {
      if (error instanceof DgiiFailure) throw error;
      throw new DgiiFailure('unreachable', networkReason(controller.signal.reason ?? error));
    } finally {
      clearTimeout(timer);
      this.inFlight.delete(controller);
    }
  }

  close(): void {
    this.closed = true;
    for (const controller of this.inFlight) controller.abort('The server is shutting down');
  }
}
