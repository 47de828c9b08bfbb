import type { Fix, Geofence } from '@lanyard/core/rules/geofence';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import { DESK_PATH, type DeskState, type Message } from '../../desk';
import { drawReceipt } from '../demo/receipt';
import { page } from './page';

interface Desk {
  messages: Message[];
  sites(): Promise<(Geofence & { name: string })[]>;
}

const SHOWN_MESSAGES = 30;
const DEGREES_A_METRE = 1 / 111_195.08;

async function placesAround({ sites }: Desk): Promise<{ label: string; fix: Fix | null }[]> {
  const places = (await sites()).flatMap(({ name, lat, lng, radiusM }) => {
    const north = (metres: number): Fix => ({ lat: lat + metres * DEGREES_A_METRE, lng, accuracyM: 15 });
    return [
      { label: `At ${name}`, fix: north(30) },
      { label: `${radiusM + 150} m from ${name}`, fix: north(radiusM + 150) },
    ];
  });
  return [...places, { label: 'Where this device really is', fix: null }];
}

function article({ channel, to, subject = '', text, at }: Message): string {
  const linked = escapeHtml(text).replace(/http:\S+/g, '<a href="$&">$&</a>');
  return `<article><small>${channel === 'sms' ? 'SMS' : 'Mail'} to ${escapeHtml(to)} at ${new Date(at).toLocaleTimeString()}</small>
    <div><b>${escapeHtml(subject)}</b></div><div style="white-space:pre-line;overflow-wrap:anywhere">${linked}</div></article>`;
}

/** The dev page: what was sent, where to stand, and a receipt to claim with. */
export async function deskPages(app: FastifyInstance, desk: Desk): Promise<void> {
  let standing = 0;
  const recent = (): Message[] => desk.messages.slice(-SHOWN_MESSAGES);

  app.get<{ Querystring: { stand?: string } }>(DESK_PATH, async ({ query }, reply) => {
    if (query.stand) {
      standing = Number(query.stand);
      return reply.redirect(DESK_PATH);
    }
    const places = (await placesAround(desk)).map(
      ({ label }, index) =>
        `<button name="stand" value="${index}" aria-pressed="${index === standing}">${escapeHtml(label)}</button>`,
    );
    const body = `<meta http-equiv="refresh" content="3">
      <p><a href="/">Open the app</a> · <a href="${DESK_PATH}/receipt.jpg" download>Save a sample receipt</a></p>
      <h2>Where you stand</h2><form>${places.join('')}</form>
      <h2>Inbox</h2>${recent().reverse().map(article).join('') || 'No SMS or mail has been sent yet.'}`;
    return reply.type('text/html').send(page('Lanyard stand-ins', body));
  });

  app.get(`${DESK_PATH}/state`, async (): Promise<DeskState> => ({
    position: (await placesAround(desk))[standing]?.fix ?? null,
    messages: recent(),
  }));
  app.get(`${DESK_PATH}/receipt.jpg`, async (_, reply) => reply.type('image/jpeg').send(await drawReceipt()));
}
