import type { Stage } from '@/canvas/Stage';
import { typesetter } from '@/canvas/text/typesetting';
import { TextSession } from '@/engine/text/TextSession';
import { useEditor } from '@/modules/notebook';

const sessions = new WeakMap<Stage, TextSession>();

function sessionOf(stage: Stage): TextSession {
  const session = sessions.get(stage) ?? new TextSession(stage.document, typesetter);
  sessions.set(stage, session);
  return session;
}

/** The one session of the surrounding Editor, which the tool, the format bar and the sheets share. */
export const useTextSession = (): TextSession => sessionOf(useEditor().stage);
