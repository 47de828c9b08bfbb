import { refuse, Refused } from '@lanyard/core/rules/refusal';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Download, Upload } from './handlers';

const NO_FILE = 'Send one file, as the multipart part named "file"';

export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  if (!request.isMultipart()) throw new Refused(refuse('unsupported_type', NO_FILE));
  try {
    const part = await request.file({
      limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1000 },
    });
    if (part?.fieldname === 'file') return { name: part.filename, bytes: await part.toBuffer() };
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new Refused(refuse('too_large', `This file is larger than ${maxBytes / 1024 / 1024} MB`, 'file'));
    }
  }
  throw new Refused(refuse('malformed', NO_FILE, 'file'));
}

export function sendDownload(reply: FastifyReply, { type, saveAs, body }: Download): FastifyReply {
  if (saveAs) reply.header('content-disposition', `attachment; filename="${encodeURIComponent(saveAs)}"`);
  return reply.type(type).send(body);
}
