import { ignoreFailure } from '@/lib/ignore-failure';
import type { AppServices } from '@/services/app-services';
import type { SqlConnection } from '@/services/sql-connection';

/** `error` rejects one operation. `kill` lets neither it nor any later operation run or settle. */
export type FaultMode = 'error' | 'kill';

/** The methods whose result has operations of its own. */
const HANDLE_FACTORIES = ['openReader', 'openWriter'];

/** Counts the file, database and settings operations of `services`, and fails a chosen one. */
export class FaultInjector {
  readonly services: AppServices;
  /** The operation that failed, or null while the action has not reached it. */
  failedOperation: string | null = null;

  private connection: SqlConnection | null = null;
  private remainingCount = Infinity;
  private notifyKilled: () => void = () => undefined;

  constructor(
    services: AppServices,
    private readonly mode: FaultMode,
  ) {
    this.services = {
      ...services,
      fileStorage: this.wrapMethods(services.fileStorage),
      keyValueStorage: this.wrapMethods(services.keyValueStorage),
      openSqlConnection: async () => {
        this.connection = await services.openSqlConnection();
        return this.wrapMethods(this.connection);
      },
    };
  }

  /** Runs `action` with its operation at `operationIndex` failing, until it ends or is killed. */
  async runWithFault(operationIndex: number, action: () => Promise<boolean>) {
    this.remainingCount = operationIndex;
    const killed = new Promise<'killed'>((resolve) => {
      this.notifyKilled = () => resolve('killed');
    });
    const settled = action().catch(() => false);
    const outcome = await Promise.race([killed, settled]);
    if (outcome === 'killed') {
      // SQLite discards a killed process's open transaction; sql.js has no process to kill.
      if (this.connection) await ignoreFailure(this.connection.executeScript('ROLLBACK'));
      return outcome;
    }
    this.remainingCount = Infinity;
    return outcome ? 'succeeded' : 'failed';
  }

  private wrapMethods<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get: (_target, name) => {
        const member: unknown = Reflect.get(target, name);
        if (typeof member !== 'function') return member;
        if (name === 'getUri') return member.bind(target);
        return async (...args: unknown[]) => {
          await this.interceptOperation(`${String(name)}(${String(args[0]).slice(0, 40)})`);
          const result = await member.apply(target, args);
          return HANDLE_FACTORIES.includes(String(name)) ? this.wrapMethods(result) : result;
        };
      },
    });
  }

  private async interceptOperation(description: string): Promise<void> {
    this.remainingCount -= 1;
    if (this.remainingCount === -1) this.failedOperation = description;
    if (this.mode === 'kill' && this.remainingCount < 0) {
      this.notifyKilled();
      await new Promise(() => undefined);
    }
    if (this.remainingCount === -1) throw new Error(`Injected failure in ${description}`);
  }
}
