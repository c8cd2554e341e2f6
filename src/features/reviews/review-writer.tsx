import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

import { PageFade } from './page-fade';
import type { ReviewDraft } from './review-draft';
import { ReviewPreview } from './review-preview';
import { useBodyEditor } from './use-body-editor';
import { useSaveOnExit } from './use-save-on-exit';
import { WriterHeader } from './writer-header';
import { WriterPage } from './writer-page';
import { WriterToolbar } from './writer-toolbar';

/** A component of its own, so that a change of save status does not render the page. */
function ExitGuard({ draft }: { draft: ReviewDraft }) {
  useSaveOnExit(draft);
  return null;
}

export function ReviewWriter({ draft }: { draft: ReviewDraft }) {
  const bodyEditor = useBodyEditor(draft);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const [cursorIndex, setCursorIndex] = useState(0);

  function togglePreview() {
    setCursorIndex(bodyEditor.getCursorIndex());
    Keyboard.dismiss();
    setIsPreviewing(!isPreviewing);
  }

  return (
    <>
      <ExitGuard draft={draft} />
      <WriterHeader draft={draft} />
      <View className="flex-1">
        {/* The page stays mounted under the preview, to keep its cursor and scroll position. */}
        <View
          aria-hidden={isPreviewing}
          collapsable={false}
          className={mergeClassNames('flex-1', isPreviewing ? 'invisible' : 'visible')}
        >
          <WriterPage draft={draft} bodyEditor={bodyEditor} />
        </View>
        {isPreviewing && <ReviewPreview draft={draft} cursorIndex={cursorIndex} />}
        <PageFade edge="top" />
        <PageFade edge="bottom" />
      </View>
      <WriterToolbar
        draft={draft}
        isPreviewing={isPreviewing}
        onFormat={bodyEditor.applyEdit}
        onTogglePreview={togglePreview}
      />
    </>
  );
}
