/** The part of saxen that xml.ts uses; the package ships no types. */
declare module 'saxen' {
  interface Listeners {
    openTag(name: string): void;
    closeTag(): void;
    text(text: string, decode: (text: string) => string): void;
    cdata(text: string): void;
    error(): void;
  }

  export class Parser {
    on<Event extends keyof Listeners>(
      event: Event,
      listener: Listeners[Event],
    ): this;
    parse(xml: string): void;
    stop(): void;
  }
}
