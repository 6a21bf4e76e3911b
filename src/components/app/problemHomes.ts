import type { Topic } from '../../store/problems';

/** The screens on which an error makes sense. One of any other topic shows everywhere. */
export const homes: Partial<Record<Topic, readonly string[]>> = {
  scan: ['Scan', 'Editor'],
  convert: ['Scan', 'Photos'],
  photos: ['Photos', 'Photo'],
};

export const showsOn = (topic: Topic, screen: string): boolean =>
  homes[topic]?.includes(screen) ?? true;
