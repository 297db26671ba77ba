import { useLocalization } from '../../hooks/contexts';
import { useRead, type ReadResult } from '../../hooks/useRead';
import type { Query, ReadContext } from '../../ledger/context';
import type { TaskOptions } from '../../values/task';
import {
  prepareText,
  type DocumentData,
  type DocumentServices,
} from './documents/prepareDocuments';
import type { TemplateFactory } from './documents/template';

export interface Preview {
  /** The header and the first lines. */
  body: string;
  hasMoreLines: boolean;
  footer: string;
}

/** Returns the preview of a plain-text document, and the function that prepares all of it. */
export function useTextDocument<Input, Data extends DocumentData>(
  query: Query<Input, Data>,
  input: NoInfer<Input>,
  createTemplate: TemplateFactory<Data>,
) {
  const localization = useLocalization();
  const result = useRead(query, input);

  function createPreview(data: Data): Preview {
    const { header, formatLine, footer } = createTemplate(localization, data);
    const { previewLines, hasMoreLines } = data.listing;
    return { body: header + previewLines.map(formatLine).join(''), hasMoreLines, footer };
  }

  const preview: ReadResult<Preview> = {
    ...result,
    data: result.data && createPreview(result.data),
  };
  const readData = (context: ReadContext) => query(context, input);
  const prepareContent = (services: DocumentServices, options: TaskOptions) =>
    prepareText(services, { readData, createTemplate }, options);
  return { preview, prepareContent };
}
