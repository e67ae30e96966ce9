import { LESSON_SKILLS, type LessonSkill } from '../common';

interface SkillEvidence {
  skillResults: Partial<Record<LessonSkill, { recentScores: number[] }>>;
  placementScores: Partial<Record<LessonSkill, number | null>> | null;
}

function getSkillScore(skill: LessonSkill, evidence: SkillEvidence): number | null {
  const recentScores = evidence.skillResults[skill]?.recentScores ?? [];
  if (recentScores.length === 0) return evidence.placementScores?.[skill] ?? null;
  return recentScores.reduce((sum, score) => sum + score, 0) / recentScores.length;
}

/**
 * The weakest measured skill, then the unmeasured skills, then the rest from weak to strong. The
 * plan avoids recent lessons, so unmeasured skills rotate in after the weakest skill's lessons.
 */
export function sortSkillsByPriority(evidence: SkillEvidence): LessonSkill[] {
  const measuredSkills = LESSON_SKILLS.flatMap((skill) => {
    const score = getSkillScore(skill, evidence);
    return score === null ? [] : [{ skill, score }];
  })
    .sort((first, second) => first.score - second.score)
    .map(({ skill }) => skill);
  const unmeasuredSkills = LESSON_SKILLS.filter((skill) => !measuredSkills.includes(skill));
  return [...measuredSkills.slice(0, 1), ...unmeasuredSkills, ...measuredSkills.slice(1)];
}
