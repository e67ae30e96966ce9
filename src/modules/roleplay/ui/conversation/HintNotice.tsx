import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import type { AnswerNode } from '@/lib/api';
import { useTranslatedField } from '@/lib/i18n';

import type { ReportField } from '../../logic/role-play-content';

export function HintNotice({ node, field }: { node: AnswerNode; field: ReportField | null }) {
  const { t } = useTranslation('roleplay');
  const translateField = useTranslatedField();
  const hint = field
    ? t('hint.followUp', { words: field.modelValue })
    : translateField(node, 'hint');
  return <Notice icon={Lightbulb} title={t('hint.title')} message={hint} />;
}
