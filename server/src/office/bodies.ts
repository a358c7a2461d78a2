import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { limits } from '@chalkhour/contract';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { bounded } from '../platform/http';
import { badField, Refusal } from '../platform/refusal';

export const UPLOAD_LIMIT = `${limits.uploadBytes / 1_000_000} MB`;

export const formParser = bounded(limits.bodyBytes, express.urlencoded({ limit: limits.bodyBytes }));
const parseForm = promisify(formParser);
const parseUpload = promisify(
  bounded(
    limits.uploadBytes + limits.bodyBytes,
    multer({
      defParamCharset: 'utf8',
      limits: { fileSize: limits.uploadBytes, files: 1, fields: 5, fieldSize: 1000 },
    }).single('file'),
  ),
);

export async function readForm(request: Request, response: Response): Promise<Record<string, unknown>> {
  await parseForm(request, response);
  // A browser counts a line break as one character, and then sends two.
  const asTyped = (value: unknown) => (typeof value === 'string' ? value.replaceAll('\r\n', '\n') : value);
  return Object.fromEntries(Object.entries({ ...request.body }).map(([name, value]) => [name, asTyped(value)]));
}

export class Upload {
  constructor(
    readonly name: string,
    readonly bytes: Buffer,
  ) {}

  /** Stands for the file where a form's contents are compared. */
  toJSON() {
    return createHash('sha256').update(this.bytes).digest('hex');
  }
}

export async function readUpload(request: Request, response: Response): Promise<Record<string, unknown>> {
  await parseUpload(request, response).catch(({ code }: { code?: string }) => {
    if (code !== 'too_large' && code !== 'LIMIT_FILE_SIZE')
      throw badField('file', 'The upload could not be read. Choose the file again.');
    const message = `A statement can be ${UPLOAD_LIMIT} at most. Download a shorter period.`;
    throw new Refusal(413, 'too_large', message, { file: message });
  });
  return { ...request.body, file: request.file && new Upload(request.file.originalname, request.file.buffer) };
}
