import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import FileText from 'lucide-react-native/icons/file-text';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { BottomSheet, Button, IconButton, Notice } from '@/components';
import type { Lesson, WorkplaceDocument } from '@/lib/api';

import { DocumentView } from './documents/DocumentView';
import { TeachingPoints } from './TeachingPoints';

function useSheet() {
  const [visible, setVisible] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setVisible(true);
  }

  return { openSheet, sheetProps: { visible, onDismiss: () => setVisible(false) } };
}

export function KeyLanguageButton({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation('lesson');
  const { openSheet, sheetProps } = useSheet();
  return (
    <>
      <IconButton
        icon={Lightbulb}
        label={t('keyLanguage')}
        variant="tinted"
        tone="warning"
        onPress={openSheet}
      />
      <BottomSheet title={t('keyLanguage')} {...sheetProps}>
        <TeachingPoints lesson={lesson} tone="neutral" />
      </BottomSheet>
    </>
  );
}

/** The sheet covers the exercise, so it repeats the `prompt`. */
export function DocumentButton({
  document,
  prompt,
}: {
  document: WorkplaceDocument;
  prompt: string;
}) {
  const { t } = useTranslation('lesson', { keyPrefix: 'document' });
  const { openSheet, sheetProps } = useSheet();
  return (
    <>
      <Button
        variant="tinted"
        tone="info"
        icon={FileText}
        label={t('open')}
        style={styles.documentButton}
        onPress={openSheet}
      />
      <BottomSheet
        title={t(`kinds.${document.kind}`)}
        footer={<Notice icon={CircleQuestionMark} message={prompt} />}
        {...sheetProps}
      >
        <DocumentView document={document} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  documentButton: { flexGrow: 1 },
});
