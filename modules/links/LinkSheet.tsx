import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { typesetter } from '@/canvas/text/typesetting';
import { Button } from '@/components/Button';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet, type Closable } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { LINK_LABEL } from '@/constants/links';
import { measureLabel, putLink } from '@/engine/links/linkEdits';
import type { LinkPlace } from '@/engine/links/LinkTool';
import { safeUrl } from '@/engine/pdf/safeUrl';
import { useWatched } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';

const KINDS = ['website', 'page'] as const;

interface Props extends Closable {
  readonly place: LinkPlace;
}

export function LinkSheet({ place, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { document } = useEditor();
  const pages = useWatched(document.pages);
  const link = 'link' in place ? place.link : undefined;
  const { targetPageId, url: storedUrl, label: storedLabel } = link?.payload ?? {};
  const storedNumber = pages.findIndex(({ id }) => id === targetPageId) + 1;
  const [kind, setKind] = useState<(typeof KINDS)[number]>(targetPageId ? 'page' : 'website');
  const [address, setAddress] = useState(storedUrl ?? '');
  const [number, setNumber] = useState(storedNumber ? String(storedNumber) : '');
  const [label, setLabel] = useState(storedLabel?.text ?? '');
  const [isRefused, setRefused] = useState(!!targetPageId && !storedNumber);

  // A link over writing needs no label, and one on its own would be invisible without.
  const hasLabel = 'point' in place || !!storedLabel;
  const plainLabel =
    kind === 'page' ? t('links.toPage') : [...address.trim()].slice(0, LINK_LABEL.maxLength / 2).join('');
  const url = kind === 'website' ? safeUrl(address) : undefined;
  const page = kind === 'page' ? pages[Number(number.normalize('NFKC')) - 1] : undefined;
  const isWrong = isRefused && !url && !page;

  const save = async (): Promise<void> => {
    if (!url && !page) return setRefused(true);
    onClose();
    const measured = hasLabel ? await measureLabel(typesetter, label.trim() || plainLabel) : undefined;
    await putLink(document, place, { url, targetPageId: page?.id, label: measured });
  };
  const remove = (): void => {
    onClose();
    if (link) document.edit({ delete: [link] });
  };
  const field = { enterKeyHint: 'done', onSubmitEditing: () => void save() } as const;
  return (
    <Sheet title={t(link ? 'links.edit' : 'links.new')} onClose={onClose}>
      <SegmentedControl
        label={t('links.leadsTo')}
        choices={KINDS.map((value) => ({ value, label: t(`links.kinds.${value}`) }))}
        value={kind}
        onChange={(next) => {
          setKind(next);
          setRefused(false);
        }}
      />
      {kind === 'website' ? (
        <TextField
          key={kind}
          {...field}
          label={t('links.address')}
          value={address}
          placeholder="example.com"
          error={isWrong ? t('links.addressRule') : undefined}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={setAddress}
        />
      ) : (
        <TextField
          key={kind}
          {...field}
          label={t('links.pageNumber')}
          value={number}
          placeholder={`1–${pages.length}`}
          error={isWrong ? t('links.pageRule', { last: pages.length }) : undefined}
          inputMode="numeric"
          onChangeText={setNumber}
        />
      )}
      {hasLabel && (
        <TextField
          {...field}
          label={t('links.label')}
          value={label}
          placeholder={plainLabel}
          maxLength={LINK_LABEL.maxLength}
          onChangeText={setLabel}
        />
      )}
      <Button variant="primary" label={t(link ? 'common.save' : 'links.add')} onPress={() => void save()} />
      {link && <Button variant="danger" label={t('links.remove')} onPress={remove} />}
    </Sheet>
  );
}
