import type { BackupRecord, ListKey } from './backup-format';
import type { ItemLocation, ItemProblem } from './item-problem';

type TargetKey = Extract<ListKey, 'films' | 'categories' | 'projects' | 'dialogueLines' | 'images'>;

const TARGET_NOUNS: Record<TargetKey, string> = {
  films: 'film',
  categories: 'category',
  projects: 'project',
  dialogueLines: 'parent line',
  images: 'image',
};

interface PendingCheck {
  location: ItemLocation;
  message: string;
  isSatisfied: () => boolean;
}

/**
 * Checks the references between items. It keeps ids, and a pending check only for a reference
 * whose target has not been read yet.
 */
export class LinkValidator {
  private readonly idsByList = new Map<ListKey, Set<string>>();
  private readonly collaboratorsByProjectId = new Map<string, ReadonlySet<string>>();
  private readonly rewritesById = new Map<string, { parentId: string; location: ItemLocation }>();
  private readonly pendingChecks: PendingCheck[] = [];

  /** Registers a link target. Returns false when `listKey` already has an item with this `id`. */
  addId(listKey: ListKey, id: string): boolean {
    const ids = this.idsByList.get(listKey) ?? new Set();
    this.idsByList.set(listKey, ids);
    if (ids.has(id)) return false;
    ids.add(id);
    return true;
  }

  addLinks({ kind, record }: BackupRecord, location: ItemLocation): void {
    switch (kind) {
      case 'films':
        this.requireTarget('images', record.posterUri, location);
        break;
      case 'materials':
        this.requireTarget('categories', record.categoryId, location);
        this.requireTarget('films', record.filmId, location);
        this.requireTarget('images', record.imageUri, location);
        break;
      case 'reviews':
        this.requireTarget('films', record.filmId, location);
        break;
      case 'projects':
        this.collaboratorsByProjectId.set(record.id, new Set(record.collaborators));
        break;
      case 'tasks':
        this.requireTarget('projects', record.projectId, location);
        this.requireCollaborator(record.projectId, record.assignee, location);
        break;
      case 'dialogueLines':
        this.requireTarget('films', record.filmId, location);
        this.requireTarget('projects', record.projectId, location);
        this.requireTarget('dialogueLines', record.parentId, location);
        if (record.parentId !== null) {
          this.rewritesById.set(record.id, { parentId: record.parentId, location });
        }
        break;
    }
  }

  /** Call after the last item. */
  listProblems(): ItemProblem[] {
    const brokenLink = this.pendingChecks.find((check) => !check.isSatisfied());
    return [...(brokenLink ? [brokenLink] : []), ...this.listCycleProblems()];
  }

  private requireTarget(targetKey: TargetKey, id: string | null, location: ItemLocation): void {
    if (id === null) return;
    const isSatisfied = () => this.idsByList.get(targetKey)?.has(id) ?? false;
    if (isSatisfied()) return;
    const message = `Its ${TARGET_NOUNS[targetKey]} isn’t in the backup.`;
    this.pendingChecks.push({ location, message, isSatisfied });
  }

  private requireCollaborator(projectId: string, name: string | null, location: ItemLocation) {
    if (name === null || this.collaboratorsByProjectId.get(projectId)?.has(name)) return;
    this.pendingChecks.push({
      location,
      message: 'The assignee must be one of the project’s collaborators.',
      // An absent or invalid project is reported as such.
      isSatisfied: () => this.collaboratorsByProjectId.get(projectId)?.has(name) ?? true,
    });
  }

  /** Returns a problem for each line on a cycle of parents. It visits each line once. */
  private listCycleProblems(): ItemProblem[] {
    const visitedIds = new Set<string>();
    return [...this.rewritesById.keys()].flatMap((startId) => {
      const path: { id: string; location: ItemLocation }[] = [];
      let id = startId;
      let rewrite = this.rewritesById.get(id);
      while (rewrite && !visitedIds.has(id)) {
        visitedIds.add(id);
        path.push({ id, location: rewrite.location });
        id = rewrite.parentId;
        rewrite = this.rewritesById.get(id);
      }
      const cycleStartIndex = path.findIndex((step) => step.id === id);
      const cycle = cycleStartIndex === -1 ? [] : path.slice(cycleStartIndex);
      return cycle.map(({ location }) => ({ location, message: 'It is a rewrite of itself.' }));
    });
  }
}
