import { useController } from 'react-hook-form';

import { FilmField } from '@/components/film-picker';
import { Field } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import {
  DIALOGUE_KIND_LABELS,
  DIALOGUE_KINDS,
  type DialogueKind,
  type DialogueLine,
} from '@/domain/dialogue-line';
import { findMissingLink } from '@/domain/dialogue-links';

import { ParentLineField } from './parent-line-field';
import type { DialogueForm } from './use-dialogue-editor';

const KIND_HINTS: Record<DialogueKind, string> = {
  excerpt: 'A line from a film, word for word.',
  rewrite: 'Your own take on a line you’ve kept.',
  original: 'A line that’s all yours.',
};

const DELETED_LINK_MESSAGES = {
  filmId: 'The film this line came from was deleted. Choose another, or keep the line as it is.',
  parentId: 'The line this one rewrites was deleted. Choose another, or keep the line as it is.',
};

interface DialogueSourceFieldsProps {
  form: DialogueForm;
  savedLine: DialogueLine | undefined;
}

/** The kind, and the link that it needs: an Excerpt's film or a Rewrite's parent. */
export function DialogueSourceFields({ form, savedLine }: DialogueSourceFieldsProps) {
  const { control } = form;
  const { field: kindField } = useController({ control, name: 'kind' });
  const { field: filmField, fieldState: filmState } = useController({ control, name: 'filmId' });
  const { field: parentField, fieldState: parentState } = useController({
    control,
    name: 'parentId',
  });
  const kind = kindField.value;
  const filmId = filmField.value ?? null;
  const parentId = parentField.value ?? null;
  const missingLink = findMissingLink({ kind, filmId, parentId });
  const isLinkDeleted = savedLine !== undefined && findMissingLink(savedLine) === missingLink;

  function changeKind(nextKind: DialogueKind) {
    form.clearErrors(['filmId', 'parentId']);
    kindField.onChange(nextKind);
  }

  return (
    <>
      <Field label="Kind" hint={KIND_HINTS[kind]}>
        <SegmentedControl
          label="Kind"
          values={DIALOGUE_KINDS}
          valueLabels={DIALOGUE_KIND_LABELS}
          value={kind}
          onChange={changeKind}
        />
      </Field>
      {missingLink && isLinkDeleted && (
        <Notice tone="accent" message={DELETED_LINK_MESSAGES[missingLink]} />
      )}
      {/* Any kind shows a film that is linked, so that no link is saved unseen. */}
      {(kind === 'excerpt' || filmId !== null) && (
        <FilmField
          label="Source film"
          filmId={filmId}
          error={filmState.error?.message}
          onChange={filmField.onChange}
        />
      )}
      {kind === 'rewrite' && (
        <ParentLineField
          lineId={savedLine?.id ?? null}
          parentId={parentId}
          error={parentState.error?.message}
          onChange={parentField.onChange}
        />
      )}
    </>
  );
}
