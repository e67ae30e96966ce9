import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import { useCatalogueContext } from '../../../test/catalogue-context';
import { FIXTURE_DIRECTORY } from '../../../test/catalogue-fixtures';
import { loadContent } from '../../catalogue/content/load-content';
import { toCatalogueItem } from '../../catalogue/items';
import { catalogueChangesSchema } from '../../catalogue/schemas/catalogue-changes';

const { server, runSql, requestCatalogue, pullChanges } = useCatalogueContext();
const fixtureItems = loadContent(FIXTURE_DIRECTORY).items.map(toCatalogueItem);

describe('GET /catalogue', () => {
  it('refuses a request without a token', async () => {
    expect((await server.request('GET', '/catalogue')).status).toBe(401);
  });

  it('returns every item exactly as its file describes it', async () => {
    const { body } = await requestCatalogue({ since: '' });

    expect(new Set(body.upserts)).toEqual(new Set(fixtureItems));
  });

  it('sends no field beyond the contract', async () => {
    const { body } = await requestCatalogue({ since: '' });

    expect(body).toEqual(catalogueChangesSchema.parse(body));
  });

  it('returns no items and the same cursor when nothing changed', async () => {
    const { cursor } = await pullChanges();

    expect(await pullChanges()).toEqual({ upserts: [], deletions: [], isSnapshot: false, cursor });
  });

  it('does not compress the reply when nothing changed', async () => {
    expect((await requestCatalogue()).headers.get('Content-Encoding')).toBeNull();
  });

  it('runs only the token lookup and one select when nothing changed', async () => {
    const connect = vi.spyOn(server.database.$client, 'connect');

    await pullChanges();

    expect(connect).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['from another database', randomUUID()],
    ['in another format', '2027-01-09T12:00:00Z'],
  ])('answers a cursor %s with a snapshot', async (_name, since) => {
    const { body } = await requestCatalogue({ since });

    expect(body).toMatchObject({ isSnapshot: true, upserts: { length: fixtureItems.length } });
  });

  it('returns the changes of every revision after the cursor', async () => {
    const { cursor } = await pullChanges();
    await runSql(`UPDATE authoring.lessons SET level = 'B1'`);
    await pullChanges();
    await runSql('DELETE FROM authoring.placement_items');

    expect((await requestCatalogue({ since: cursor })).body).toMatchObject({
      upserts: [{ kind: 'lesson' }],
      deletions: [{ kind: 'placement_item' }],
      isSnapshot: false,
    });
  });

  it.each([
    ['gzip, deflate, br', 'br'],
    ['gzip, br;q=0', 'gzip'],
    ['identity', null],
  ])('answers Accept-Encoding "%s" with a snapshot in %s', async (accepted, expectedEncoding) => {
    const { headers, body } = await requestCatalogue({
      since: '',
      headers: { 'Accept-Encoding': accepted },
    });

    expect(headers.get('Content-Encoding')).toBe(expectedEncoding);
    expect(body.upserts).toHaveLength(fixtureItems.length);
  });

  it('reads no items for a second snapshot of the same revision', async () => {
    await requestCatalogue({ since: '' });
    const connect = vi.spyOn(server.database.$client, 'connect');

    await requestCatalogue({ since: '' });

    expect(connect).toHaveBeenCalledTimes(2);
  });

  it('rebuilds the snapshot after a change', async () => {
    await requestCatalogue({ since: '' });
    await runSql('DELETE FROM authoring.placement_items');

    const { body } = await requestCatalogue({ since: '' });

    expect(body.upserts).toHaveLength(fixtureItems.length - 1);
  });
});
