import { refuse, Refused } from '@lanyard/core/rules/refusal';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Download, Upload } from './handlers';

const NO_FILE = 'Send one file, as the multipart part named "file"';

export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  if (!request.isMultipart()) throw new Refused(refuse('unsupported_type', NO_FILE));
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1000 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(() => undefined);
  const bytes = await part?.toBuffer().catch(() => undefined);
  if (part?.file.truncated) {
    throw new Refused(refuse('too_large', `This file is larger than ${maxBytes / 1024 / 1024} MB`, 'file'));
  }
  if (part?.fieldname !== 'file' || !bytes) throw new Refused(refuse('malformed', NO_FILE, 'file'));
  return { name: part.filename, bytes };
}

export function sendDownload(reply: FastifyReply, { type, saveAs, body }: Download): FastifyReply {
  if (saveAs) reply.header('content-disposition', `attachment; filename="${encodeURIComponent(saveAs)}"`);
  return reply.type(type).send(body);
}
