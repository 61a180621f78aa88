import type { ObjectKind } from './kind';
import { linkKind, type LinkObject } from './link';
import { mediaKind, type MediaObject } from './media';
import { pictureKind, type PictureObject } from './picture';
import { shapeKind, type ShapeObject } from './shape';
import { strokeKind, type StrokeObject } from './stroke';
import { textKind, type TextObject } from './text';

export type CanvasObject = StrokeObject | TextObject | ShapeObject | PictureObject | MediaObject | LinkObject;

/** The database stores a kind as its position here, so this list only grows at its end. */
export const KIND_NAMES = [
  'stroke',
  'text',
  'shape',
  'image',
  'gif',
  'sticker',
  'audio',
  'video',
  'link',
] as const;

const KINDS = {
  stroke: strokeKind,
  text: textKind,
  shape: shapeKind,
  image: pictureKind,
  gif: pictureKind,
  sticker: pictureKind,
  audio: mediaKind,
  video: mediaKind,
  link: linkKind,
} satisfies Record<CanvasObject['kind'], unknown>;

export const isKindName = (name: string): name is CanvasObject['kind'] => Object.hasOwn(KINDS, name);

export const kindOf = <Item extends CanvasObject>(object: Pick<Item, 'kind'>): ObjectKind<Item> =>
  KINDS[object.kind] as unknown as ObjectKind<Item>;
