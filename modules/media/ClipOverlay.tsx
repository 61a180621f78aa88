import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Tappable } from '@/components/Tappable';
import { SIZE } from '@/constants/theme';
import { subjectOf } from '@/engine/document/change';
import { mapPoint } from '@/engine/geometry/matrix';
import { clockTime } from '@/engine/media/clock';
import { playSignOf, type MediaObject } from '@/engine/objects/media';
import type { CanvasObject } from '@/engine/objects/registry';
import { useSignal, useWatched } from '@/hooks/useWatched';
import { useEditor, type Editor } from '@/modules/notebook';

import { AudioPlayer } from './AudioPlayer';
import { closePlayer, play, playing } from './playing';
import { recoverTakes } from './recoverTakes';
import { usePageToScreen } from './usePageToScreen';
import { VideoPlayer } from './VideoPlayer';

const isClip = (object: CanvasObject): object is MediaObject =>
  object.kind === 'audio' || object.kind === 'video';

const clipsNearView = ({ document, stage }: Editor): MediaObject[] =>
  stage.loadedPages.get().flatMap((pageId) => document.content(pageId)?.where(isClip) ?? []);

/** A clear button over the play sign that the page itself draws. It works whichever tool is chosen. */
function PlayButton({ clip }: { readonly clip: MediaObject }): ReactElement {
  const { t } = useTranslation();
  const { x, y } = mapPoint(usePageToScreen(clip.pageId), playSignOf(clip));
  return (
    <Tappable
      aria-label={t(`media.${clip.kind}.play`, { time: clockTime(clip.payload.durationMs ?? 0) })}
      style={[styles.button, { left: x - SIZE.target / 2, top: y - SIZE.target / 2 }]}
      onPress={() => play(clip)}
    />
  );
}

export function ClipOverlay(): ReactElement {
  const editor = useEditor();
  const { document, stage } = editor;
  const [clips, setClips] = useState(() => clipsNearView(editor));
  const open = useWatched(playing);

  useEffect(() => recoverTakes(editor), [editor]);
  useEffect(() => closePlayer, []);
  useSignal(stage.loadedPages, () => setClips(clipsNearView(editor)));
  useSignal(stage.input.tapped, (tap) => {
    const under = document.content(tap.page.id)?.touchedBy({ from: tap.point, to: tap.point, radius: 0 });
    const clip = under?.findLast(isClip);
    if (!clip || tap.answered) return;
    tap.answered = true;
    play(clip);
  });
  useSignal(document.changes, ({ objects }) => {
    if (objects.map(subjectOf).some(isClip)) setClips(clipsNearView(editor));
    if (!open) return;
    const revision = objects.findLast((each) => subjectOf(each).id === open.clip.id);
    if (revision?.after) playing.set({ ...open, clip: revision.after as MediaObject });
    else if (revision || !document.page(open.clip.pageId)) closePlayer();
  });

  return (
    <>
      {clips.map((clip) => clip.id !== open?.clip.id && <PlayButton key={clip.id} clip={clip} />)}
      {open?.clip.kind === 'audio' && <AudioPlayer key={open.clip.id} {...open} />}
      {open?.clip.kind === 'video' && <VideoPlayer key={open.clip.id} {...open} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', width: SIZE.target, height: SIZE.target, borderRadius: SIZE.target / 2 },
});
