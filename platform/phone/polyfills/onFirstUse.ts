/** Gives `owner` a property whose code is evaluated only when first read. */
export const onFirstUse = (owner: object, name: string, load: () => void) =>
  Object.defineProperty(owner, name, {
    configurable: true,
    get() {
      Reflect.deleteProperty(owner, name);
      load();
      return Reflect.get(owner, name);
    },
    set(value) {
      Object.defineProperty(owner, name, {value, writable: true});
    },
  });
