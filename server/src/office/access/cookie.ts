import type { Request, Response } from 'express';
import type { Services } from '../../platform/context';
import { OFFICE } from '../links';

const NAME = 'chalkhour_office';

export function readCookie(request: Request) {
  const cookie: unknown = request.cookies[NAME];
  return typeof cookie === 'string' ? cookie : '';
}

export function setCookie({ publicUrl }: Services, response: Response, cookie: string) {
  response.cookie(NAME, cookie, {
    path: OFFICE,
    httpOnly: true,
    sameSite: 'lax',
    secure: publicUrl.startsWith('https:'),
  });
  return cookie;
}
