import { openWebLink } from './links';

/** The phone's browser saves the file. */
export const download = openWebLink;
