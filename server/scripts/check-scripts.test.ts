import { spawnSync } from 'node:child_process';

import { describe, expect, it } from 'vitest';

import { copyFixtureContent, FIXTURE_DIRECTORY } from '../test/catalogue-fixtures';

function runScript(name, scriptArguments, input = '') {
  return spawnSync('npm', ['run', '--silent', name, '--', ...scriptArguments], {
    input,
    encoding: 'utf8',
  });
}

describe('catalogue:check', () => {
  it('prints the published items as JSON', () => {
    const { status, stdout } = runScript('catalogue:check', ['--json', FIXTURE_DIRECTORY]);

    expect(status).toBe(0);
    expect(JSON.parse(stdout)).toEqual({
      errors: [],
      scenarios: [
        { id: 'pump-lockout', domain: 'loto', setting: 'plant', level: 'A1', nodeCount: 3 },
        {
          id: 'spill-report',
          domain: 'incident_report',
          setting: 'open_pit',
          level: 'A2',
          nodeCount: 2,
        },
      ],
      lessons: [{ id: 'handover-note', skill: 'writing', level: 'A1', exerciseCount: 3 }],
      vocabSets: [{ id: 'lockout-words', process: 'lockout', level: 'A1', itemCount: 2 }],
      placementItems: [{ id: 'b1-must', level: 'B1', skill: 'grammar' }],
    });
  });

  it('exits with 1 and names the file when content is invalid', () => {
    const content = copyFixtureContent();
    content.replaceText('placement-items/b1-must.yaml', 'level: B1', 'level: B3');

    expect(runScript('catalogue:check', [content.directory])).toMatchObject({
      status: 1,
      stdout: expect.stringContaining('placement-items/b1-must.yaml: level: '),
    });
  });

  it('exits with 1 when a required prompt translation is missing', () => {
    const content = copyFixtureContent();
    content.replaceText('lessons/handover-note.yaml', /prompt: Inform.*?, /g, '');

    expect(runScript('catalogue:check', [content.directory])).toMatchObject({
      status: 1,
      stdout: expect.stringContaining('exercises[handover-note.write].translations: '),
    });
  });
});

describe('safety:check', () => {
  it('writes one result a line, also after a bad line', () => {
    const answer = JSON.stringify({ nodeId: 'pump-lockout.confirm', transcript: 'Nice weather.' });
    const input = `not JSON\r\n\r\n${answer}\r\n`;

    const { status, stdout, stderr } = runScript('safety:check', [FIXTURE_DIRECTORY], input);

    const lines = stdout.trim().split('\n');
    expect(lines.map((line) => JSON.parse(line))).toEqual([
      { error: expect.stringContaining('Expected JSON') },
      { violatedRuleCodes: ['isolation_confirmed'], intent: null },
    ]);
    expect(stderr).toMatch(/^Line 1: /);
    expect(status).toBe(1);
  });
});
