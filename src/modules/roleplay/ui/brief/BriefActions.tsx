import { getProgress } from '@caplamp/domain/roleplay';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, SaveError } from '@/components';

import { useRecordResult, useStoredDraft } from '../../data/use-stored-role-play';
import type { RolePlayDraft } from '../../logic/role-play-content';

export function BriefActions({ scenarioId }: { scenarioId: string }) {
  const { t } = useTranslation('roleplay');
  const [draft, saveDraft] = useStoredDraft(scenarioId);
  const recordResult = useRecordResult();
  const [isConfirming, setIsConfirming] = useState(false);

  function openRolePlay() {
    router.replace(`/roleplay/${scenarioId}`);
  }

  const restart = useMutation({
    mutationFn: async (previousDraft: RolePlayDraft) => {
      await recordResult(previousDraft);
      await saveDraft(null);
    },
    onSuccess: openRolePlay,
  });

  if (!draft) return <Button label={t('brief.start')} onPress={openRolePlay} />;

  return (
    <>
      <Button
        label={t('brief.resume', getProgress(draft.content, draft.state))}
        onPress={openRolePlay}
      />
      <Button variant="text" label={t('brief.restart')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        icon={RotateCcw}
        title={t('brief.restartTitle')}
        message={t('brief.restartMessage')}
        confirmLabel={t('brief.restartConfirm')}
        loading={restart.isPending}
        onConfirm={() => restart.mutate(draft)}
        onDismiss={() => setIsConfirming(false)}
      >
        <SaveError error={restart.error} />
      </ConfirmDialog>
    </>
  );
}
