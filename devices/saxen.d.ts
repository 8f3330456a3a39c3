/** The part of saxen that xml.ts uses; the package ships no types. */
declare module 'saxen' {
  export class Parser {
    on(event: 'openTag' | 'cdata', listener: (value: string) => void): this;
    on(event: 'closeTag' | 'error', listener: () => void): this;
    on(
      event: 'text',
      listener: (text: string, decode: (text: string) => string) => void,
    ): this;
    parse(xml: string): void;
    stop(): void;
  }
}
