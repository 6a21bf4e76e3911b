export type FileServices = object;
