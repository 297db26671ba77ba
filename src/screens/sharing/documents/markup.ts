/** HTML that is safe to insert without escaping. */
export class Markup {
  constructor(readonly source: string) {}
}

type Content = Markup | string | null | undefined | false | Content[];

function renderContent(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(renderContent).join('');
  return (content || '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string and leaves out empty values. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return new Markup(
    literals.map((literal, index) => literal + renderContent(contents[index])).join(''),
  );
}
