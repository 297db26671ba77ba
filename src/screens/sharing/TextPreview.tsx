import { useTranslation } from 'react-i18next';
import type { ReadResult } from '../../hooks/useRead';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { ReadView } from '../../ui/ReadView';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import type { Preview } from './useTextDocument';

const PARAGRAPH_SEPARATOR = '\n\n';

/** One view per paragraph lets a screen reader step through the text, and keeps each view small. */
function splitParagraphs({ body, hasMoreLines, footer }: Preview): string[] {
  const omissionMark = hasMoreLines ? `…${PARAGRAPH_SEPARATOR}` : '';
  return (body + omissionMark + footer).split(PARAGRAPH_SEPARATOR);
}

export function TextPreview({ result }: { result: ReadResult<Preview> }) {
  const { t } = useTranslation();
  return (
    <ReadView result={result}>
      {(preview) => (
        <>
          {preview.hasMoreLines && <Notice message={t('sharing.partialPreview')} />}
          <Card label={t('sharing.preview')} style={layout.stack}>
            {splitParagraphs(preview).map((paragraph, index) => (
              <Text key={index} variant="bodyMedium">
                {paragraph}
              </Text>
            ))}
          </Card>
        </>
      )}
    </ReadView>
  );
}
