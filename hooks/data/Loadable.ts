export interface Loadable<Value> {
  /** Undefined until there is a value. */
  data: Value | undefined;
  error: unknown;
  retry(): void;
}
