import { editToJson } from '../api/sharedEdit';
import type { Edit } from '../document/change';
import { joined } from './SharedCopy';

/** Pieces of about `characters` of JSON. A page comes before its objects, and new pages before old ones go. */
export function splitEdit(edit: Edit, characters: number): Edit[] {
  const parts: Edit[] = [
    ...(edit.putPages ?? []).map((page) => ({ putPages: [page] })),
    ...(edit.delete ?? []).map((ref) => ({ delete: [ref] })),
    ...(edit.put ?? []).map((object) => ({ put: [object] })),
    ...(edit.deletePages ?? []).map((id) => ({ deletePages: [id] })),
  ];
  const pieces: Edit[][] = [];
  let room = 0;
  for (const part of parts) {
    const size = JSON.stringify(editToJson(part)).length;
    if (size > room) {
      pieces.push([]);
      room = characters;
    }
    pieces[pieces.length - 1].push(part);
    room -= size;
  }
  return pieces.map(joined);
}
