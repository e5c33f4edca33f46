export class Listeners<Value = void> {
  private readonly all = new Set<(value: Value) => void>();

  /** Returns the function that unsubscribes. */
  readonly add = (listener: (value: Value) => void): (() => void) => {
    this.all.add(listener);
    return () => void this.all.delete(listener);
  };

  emit(value: Value): void {
    this.all.forEach((listener) => listener(value));
  }
}
