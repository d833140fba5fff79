import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '../../utils/taskQueue';
import type { RecordParser } from './recordParsers';
import type { RecordGroup, RecordStorage } from './recordStorage';

interface PersistedValueOptions<Value> {
  name: RecordGroup;
  parse: RecordParser<Value>;
  defaultValue: Value;
  /** The state while the stored value is unknown. Defaults to `defaultValue`. */
  unloadedValue?: Value;
}

/** A store whose state changes only after the new value has been written. */
export class PersistedValue<Value> {
  readonly store: StoreApi<Value>;
  private readonly enqueue = createTaskQueue();
  /** False until the stored value has been read. */
  isLoaded = false;

  constructor(
    private readonly records: RecordStorage,
    private readonly options: PersistedValueOptions<Value>,
  ) {
    this.store = createStore(() => options.unloadedValue ?? options.defaultValue);
  }

  get value(): Value {
    return this.store.getState();
  }

  /** Never rejects: a failure is reported through `RecordStorage.problems`. */
  async load(): Promise<void> {
    try {
      await this.enqueue(() => this.readIfUnloaded());
    } catch {
      this.records.reportProblem(this.options.name, 'readFailed');
    }
  }

  /** Rejects and changes nothing if the write fails or the stored value still cannot be read. */
  update(transform: (value: Value) => Value): Promise<void> {
    return this.enqueue(async () => {
      await this.readIfUnloaded();
      const value = transform(this.value);
      await this.records.write(this.options.name, value);
      this.store.setState(value, true);
    });
  }

  private async readIfUnloaded(): Promise<void> {
    if (this.isLoaded) return;
    const { name, parse, defaultValue } = this.options;
    this.store.setState((await this.records.read(name, parse)) ?? defaultValue, true);
    this.isLoaded = true;
  }
}
