import { LESSON_SKILLS, LEVELS, WORK_SETTINGS } from '@caplamp/domain/common';
import { countMainPathTurns } from '@caplamp/domain/roleplay';
import { describe, expect, it } from 'vitest';

import { CONTENT_DIRECTORY } from '../../paths';
import { getAnswerNodes } from '../items';
import { loadContent } from './load-content';

const MIN_SCENARIO_COUNT_BY_DOMAIN = {
  radio: 12,
  incident_report: 9,
  shift_coordination: 9,
  handover: 3,
  loto: 3,
};

const { items } = loadContent(CONTENT_DIRECTORY);

function selectItems(kind, fields = {}) {
  return items
    .filter((item) => item.kind === kind)
    .map(({ data }) => data)
    .filter((data) => Object.entries(fields).every(([name, value]) => data[name] === value));
}

function isDecisionNode({ branches }) {
  return new Set(branches.map(({ nextNodeId }) => nextNodeId)).size > 1;
}

describe('the scenarios in server/content', () => {
  it.each(Object.entries(MIN_SCENARIO_COUNT_BY_DOMAIN))(
    'cover %s at least %i times',
    (domain, minCount) => {
      expect(selectItems('scenario', { domain }).length).toBeGreaterThanOrEqual(minCount);
    },
  );

  it.each(['setting', 'domain'])('do not repeat an illustration within a %s', (field) => {
    const keys = selectItems('scenario').map((data) => `${data[field]}:${data.illustration}`);

    expect(keys).toEqual([...new Set(keys)]);
  });

  describe.each(WORK_SETTINGS)('in the %s setting', (setting) => {
    const scenarios = selectItems('scenario', { setting });

    it('cover every domain', () => {
      expect(scenarios.map(({ domain }) => domain)).toEqual(
        expect.arrayContaining(Object.keys(MIN_SCENARIO_COUNT_BY_DOMAIN)),
      );
    });

    it('cover every level', () => {
      expect(new Set(scenarios.map(({ level }) => level))).toEqual(new Set(LEVELS));
    });

    it('cover A1 at least twice', () => {
      expect(selectItems('scenario', { setting, level: 'A1' }).length).toBeGreaterThanOrEqual(2);
    });
  });

  describe.each(selectItems('scenario'))('$id', (scenario) => {
    const minTurnCount = scenario.level === 'A1' ? 4 : 5;

    it(`has at least ${minTurnCount} learner turns on its main path`, () => {
      expect(countMainPathTurns(scenario)).toBeGreaterThanOrEqual(minTurnCount);
    });

    it('has at least two decisions', () => {
      expect(getAnswerNodes(scenario).filter(isDecisionNode).length).toBeGreaterThanOrEqual(2);
    });

    it('has at least two endings', () => {
      expect(scenario.nodes.filter(({ terminal }) => terminal).length).toBeGreaterThanOrEqual(2);
    });
  });
});

describe('the vocabulary in server/content', () => {
  const vocabSets = selectItems('vocab_set');

  it('has at least 24 sets', () => {
    expect(vocabSets.length).toBeGreaterThanOrEqual(24);
  });

  it('has at least 360 distinct terms', () => {
    const terms = vocabSets.flatMap((vocabSet) => vocabSet.items.map(({ term }) => term));

    expect(new Set(terms).size).toBeGreaterThanOrEqual(360);
  });
});

describe('the lessons in server/content', () => {
  describe.each(LESSON_SKILLS)('for %s', (skill) => {
    it.each(LEVELS)('cover %s at least twice', (level) => {
      expect(selectItems('lesson', { skill, level }).length).toBeGreaterThanOrEqual(2);
    });

    const minExerciseCount = skill === 'writing' ? 4 : 6;

    it.each(selectItems('lesson', { skill }))(
      `$id has at least ${minExerciseCount} exercises`,
      ({ exercises }) => {
        expect(exercises.length).toBeGreaterThanOrEqual(minExerciseCount);
      },
    );
  });

  it.each(selectItems('lesson', { skill: 'writing' }))(
    '$id has a free-text exercise',
    ({ exercises }) => {
      expect(exercises.map(({ type }) => type)).toContain('free_text');
    },
  );
});

describe('the placement bank in server/content', () => {
  it.each(LEVELS)('has at least 30 items at %s', (level) => {
    expect(selectItems('placement_item', { level }).length).toBeGreaterThanOrEqual(30);
  });
});
