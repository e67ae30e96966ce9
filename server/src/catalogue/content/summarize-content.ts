import type { Content } from './load-content';

export function summarizeContent({ items, errors }: Content) {
  return {
    errors,
    scenarios: items
      .filter((item) => item.kind === 'scenario')
      .map(({ data: { id, domain, setting, level, nodes } }) => ({
        id,
        domain,
        setting,
        level,
        nodeCount: nodes.length,
      })),
    lessons: items
      .filter((item) => item.kind === 'lesson')
      .map(({ data: { id, skill, level, exercises } }) => ({
        id,
        skill,
        level,
        exerciseCount: exercises.length,
      })),
    vocabSets: items
      .filter((item) => item.kind === 'vocab_set')
      .map(({ data }) => ({
        id: data.id,
        process: data.process,
        level: data.level,
        itemCount: data.items.length,
      })),
    placementItems: items
      .filter((item) => item.kind === 'placement_item')
      .map(({ data: { id, level, skill } }) => ({ id, level, skill })),
  };
}

function formatCounts<Row>(title: string, rows: Row[], groupFields: (keyof Row)[]): string[] {
  const groupLines = groupFields.map((field) => {
    const values = rows.map((row) => String(row[field]));
    const counts = [...new Set(values)]
      .sort()
      .map((value) => `${value} ${values.filter((other) => other === value).length}`);
    return `  by ${String(field)}: ${counts.join(', ')}`;
  });
  return [`${title}: ${rows.length}`, ...(rows.length > 0 ? groupLines : [])];
}

export function formatContentReport(content: Content): string {
  const { errors, scenarios, lessons, vocabSets, placementItems } = summarizeContent(content);
  return [
    ...errors,
    ...formatCounts('Valid published items', content.items, ['kind']),
    ...formatCounts('Scenarios', scenarios, ['domain', 'setting', 'level']),
    ...formatCounts('Lessons', lessons, ['skill', 'level']),
    ...formatCounts('Vocabulary sets', vocabSets, ['level']),
    `Terms: ${vocabSets.reduce((sum, { itemCount }) => sum + itemCount, 0)}`,
    ...formatCounts('Placement items', placementItems, ['skill', 'level']),
    `Drafts (not validated): ${content.drafts.length}`,
    `Errors: ${errors.length}`,
  ].join('\n');
}
