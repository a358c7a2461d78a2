import { toPage } from '../platform/paging';

/** A page of rows as they are, since a table picks what it shows of them. */
export const pageOf = <Row>(rows: Row[], position: (row: Row) => unknown) => toPage(rows, position, (row) => row);
