export interface SmsSender {
  /** `to` is in E.164. Rejects, saying why, when the message was not taken. */
  send(to: string, text: string): Promise<void>;
}

export interface GatewaySettings {
  url: string;
  encoding: 'json' | 'form' | 'query';
  toField: string;
  textField: string;
  fields: Record<string, unknown>;
  authorization?: string;
}

const TIMEOUT_MS = 8000;

export function smsGateway(settings: GatewaySettings): SmsSender {
  return {
    async send(to, text) {
      const request = gatewayRequest(settings, {
        ...settings.fields,
        [settings.toField]: to,
        [settings.textField]: text,
      });
      // Neither the address nor the answer goes into an error: each can hold the code or a password.
      const answer = await fetch(request, {
        signal: AbortSignal.timeout(TIMEOUT_MS),
        redirect: 'manual',
      }).catch(() => {
        throw new Error('The SMS gateway did not answer');
      });
      await answer.body?.cancel();
      if (!answer.ok) throw new Error(`The SMS gateway answered with status ${answer.status}`);
    },
  };
}

function gatewayRequest(
  { url, encoding, authorization }: GatewaySettings,
  fields: Record<string, unknown>,
): Request {
  const headers = new Headers(authorization ? { authorization } : {});
  if (encoding === 'json') {
    headers.set('content-type', 'application/json');
    return new Request(url, { method: 'POST', headers, body: JSON.stringify(fields) });
  }
  const pairs = new URLSearchParams(
    Object.entries(fields).map(([name, value]): [string, string] => [name, String(value)]),
  );
  if (encoding === 'form') return new Request(url, { method: 'POST', headers, body: pairs });

  const address = new URL(url);
  pairs.forEach((value, name) => address.searchParams.set(name, value));
  return new Request(address, { headers });
}
