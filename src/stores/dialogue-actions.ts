import {
  deleteRecord,
  selectRecords,
  upsertRecord,
} from '@/database/repositories/record-repository';
import { dialogueLines } from '@/database/tables';
import { removeById, replaceById, upsertById } from '@/domain/collections';
import { type DialogueLineFields, dialogueLineSchema } from '@/domain/dialogue-line';
import { collectSubtreeIds } from '@/domain/dialogue-links';

import type { ActionContext } from './notebook-state';
import { createRecordMetadata, listLinkedIds } from './record-metadata';

export function createDialogueActions({ database, services, store, runExclusive }: ActionContext) {
  return {
    /** Updates `lineId`, or creates a line when it is null. Rejects a parent that forms a cycle. */
    saveDialogueLine: (lineId: string | null, fields: DialogueLineFields) =>
      runExclusive(async (state) => {
        const line = dialogueLineSchema.parse({
          ...fields,
          ...createRecordMetadata(state.dialogueLines, lineId, services.createId),
          parentId: fields.kind === 'rewrite' ? fields.parentId : null,
        });
        if (line.parentId && collectSubtreeIds(state.dialogueLines, line.id).has(line.parentId)) {
          throw new Error(`parentId ${line.parentId} is line ${line.id} or one of its descendants`);
        }
        await database.run((client) => upsertRecord(client, dialogueLines, line));
        store.setState({ dialogueLines: upsertById(state.dialogueLines, line) });
        return line;
      }),

    /** Deletes the line. Its rewrites are kept, without a parent. */
    deleteDialogueLine: (lineId: string) =>
      runExclusive(async (state) => {
        const rewriteIds = listLinkedIds(state.dialogueLines, 'parentId', lineId);
        const unlinkedRewrites = await database.runTransaction(async (client) => {
          await deleteRecord(client, dialogueLines, lineId);
          return selectRecords(client, dialogueLines, rewriteIds);
        });
        store.setState({
          dialogueLines: replaceById(removeById(state.dialogueLines, lineId), unlinkedRewrites),
        });
      }),
  };
}
