declare module 'saxen' {
  export type Attributes = Record<string, string | undefined>;

  export class Parser {
    on(event: 'openTag', handler: (name: string, attributes: () => Attributes) => void): this;
    on(event: 'closeTag' | 'text' | 'cdata', handler: (nameOrText: string) => void): this;
    write(xml: string): this;
    end(): void;
  }

  export const decode: (text: string) => string;
}
