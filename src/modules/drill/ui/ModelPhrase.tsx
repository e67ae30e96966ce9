import { getTranslatedField } from '@caplamp/domain/common';

import { Column, Translations } from '@/components';
import { useCatalogue } from '@/lib/catalogue';
import { useUiLanguage } from '@/lib/i18n';
import { PhraseRow } from '@/modules/voice';

/** The model phrase of `nodeId`, with its translation unless the UI language is English. */
export function ModelPhrase({ nodeId }: { nodeId: string }) {
  const uiLanguage = useUiLanguage();
  const node = useCatalogue().answerNodesById.get(nodeId)?.node;
  if (!node) return null;

  return (
    <Column gap="xs">
      <PhraseRow phrase={node.modelPhrase} />
      {uiLanguage !== 'en' && (
        <Translations getText={(language) => getTranslatedField(node, 'modelPhrase', language)} />
      )}
    </Column>
  );
}
