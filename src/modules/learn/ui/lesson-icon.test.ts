import { SKILL_ICONS } from '@/components';

import { getLessonIcon } from './lesson-icon';

const getGrammarIcon = (id) => getLessonIcon({ id, skill: 'grammar', document: null });

it('gives two lessons of one skill different icons', () => {
  expect(getGrammarIcon('grammar-must-not')).not.toBe(getGrammarIcon('grammar-can-cannot'));
});

it("gives the skill's icon to a lesson without a topic icon", () => {
  expect(getGrammarIcon('grammar-new')).toBe(SKILL_ICONS.grammar);
});
