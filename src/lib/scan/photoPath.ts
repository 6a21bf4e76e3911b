import { format } from 'date-fns/format';

import type { Photo } from '../schema/photo';

/** A new name for one of a photo's files. It is also the name under which the file is shared. */
export function photoPath(
  photo: Pick<Photo, 'createdAt' | 'frameNo'>,
  uniqueId: string,
  extension: string,
): string {
  const frame = photo.frameNo === null ? '' : `-frame${photo.frameNo}`;
  return `photos/film-${format(photo.createdAt, 'yyyyMMdd-HHmmss')}${frame}-${uniqueId.slice(-8)}.${extension}`;
}
