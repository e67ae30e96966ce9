-- Revision 1 is the empty catalogue, so that every reply has a cursor.
INSERT INTO catalogue_revisions DEFAULT VALUES;
--> statement-breakpoint
-- Checked at commit, so that deleting a scenario can cascade through its nodes in any order.
ALTER TABLE authoring.scenario_branches
  ALTER CONSTRAINT next_node_is_in_scenario DEFERRABLE INITIALLY DEFERRED;
--> statement-breakpoint
-- Arguments: the kind of item that the table stores, and the column that holds the item's id.
-- SECURITY DEFINER, so that an author needs no privilege on the tables that it writes.
CREATE FUNCTION record_catalogue_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
DECLARE
  item_kind public.catalogue_item_kind := TG_ARGV[0];
  id_column text := TG_ARGV[1];
  item_ids text[];
BEGIN
  IF TG_OP = 'TRUNCATE' THEN
    EXECUTE format('SELECT array_agg(%I) FROM authoring.%I', id_column, TG_TABLE_NAME)
      INTO item_ids;
  ELSIF OLD IS DISTINCT FROM NEW THEN
    item_ids := array_remove(ARRAY[to_jsonb(OLD) ->> id_column, to_jsonb(NEW) ->> id_column], NULL);
  END IF;

  INSERT INTO public.catalogue_pending_changes (kind, item_id)
  SELECT DISTINCT item_kind, changed_id FROM unnest(item_ids) AS changed_id;

  INSERT INTO public.catalogue_author_edits (kind, item_id)
  SELECT DISTINCT item_kind, changed_id FROM unnest(item_ids) AS changed_id
  WHERE NOT EXISTS (
    SELECT FROM public.catalogue_author_edits WHERE kind = item_kind AND item_id = changed_id
  );
  RETURN NULL;
END
$$;
--> statement-breakpoint
REVOKE EXECUTE ON FUNCTION record_catalogue_change() FROM PUBLIC;
--> statement-breakpoint
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON authoring.synonym_groups
  FOR EACH ROW EXECUTE FUNCTION record_catalogue_change('synonym_group', 'id');
CREATE TRIGGER record_truncate BEFORE TRUNCATE ON authoring.synonym_groups
  EXECUTE FUNCTION record_catalogue_change('synonym_group', 'id');
--> statement-breakpoint
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON authoring.safety_rules
  FOR EACH ROW EXECUTE FUNCTION record_catalogue_change('safety_rule', 'id');
CREATE TRIGGER record_truncate BEFORE TRUNCATE ON authoring.safety_rules
  EXECUTE FUNCTION record_catalogue_change('safety_rule', 'id');
--> statement-breakpoint
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON authoring.language_rules
  FOR EACH ROW EXECUTE FUNCTION record_catalogue_change('language_rule', 'id');
CREATE TRIGGER record_truncate BEFORE TRUNCATE ON authoring.language_rules
  EXECUTE FUNCTION record_catalogue_change('language_rule', 'id');
--> statement-breakpoint
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON authoring.scenarios
  FOR EACH ROW EXECUTE FUNCTION record_catalogue_change('scenario', 'id');
CREATE TRIGGER record_truncate BEFORE TRUNCATE ON authoring.scenarios
  EXECUTE FUNCTION record_catalogue_change('scenario', 'id');
--> statement-breakpoint
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON authoring.scenario_nodes
  FOR EACH ROW EXECUTE FUNCTION record_catalogue_change('scenario', 'scenario_id');
CREATE TRIGGER record_truncate BEFORE TRUNCATE ON authoring.scenario_nodes
  EXECUTE FUNCTION record_catalogue_change('scenario', 'scenario_id');
--> statement-breakpoint
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON authoring.scenario_branches
  FOR EACH ROW EXECUTE FUNCTION record_catalogue_change('scenario', 'scenario_id');
CREATE TRIGGER record_truncate BEFORE TRUNCATE ON authoring.scenario_branches
  EXECUTE FUNCTION record_catalogue_change('scenario', 'scenario_id');
--> statement-breakpoint
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON authoring.vocab_sets
  FOR EACH ROW EXECUTE FUNCTION record_catalogue_change('vocab_set', 'id');
CREATE TRIGGER record_truncate BEFORE TRUNCATE ON authoring.vocab_sets
  EXECUTE FUNCTION record_catalogue_change('vocab_set', 'id');
--> statement-breakpoint
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON authoring.vocab_items
  FOR EACH ROW EXECUTE FUNCTION record_catalogue_change('vocab_set', 'set_id');
CREATE TRIGGER record_truncate BEFORE TRUNCATE ON authoring.vocab_items
  EXECUTE FUNCTION record_catalogue_change('vocab_set', 'set_id');
--> statement-breakpoint
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON authoring.lessons
  FOR EACH ROW EXECUTE FUNCTION record_catalogue_change('lesson', 'id');
CREATE TRIGGER record_truncate BEFORE TRUNCATE ON authoring.lessons
  EXECUTE FUNCTION record_catalogue_change('lesson', 'id');
--> statement-breakpoint
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON authoring.exercises
  FOR EACH ROW EXECUTE FUNCTION record_catalogue_change('lesson', 'lesson_id');
CREATE TRIGGER record_truncate BEFORE TRUNCATE ON authoring.exercises
  EXECUTE FUNCTION record_catalogue_change('lesson', 'lesson_id');
--> statement-breakpoint
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON authoring.placement_items
  FOR EACH ROW EXECUTE FUNCTION record_catalogue_change('placement_item', 'id');
CREATE TRIGGER record_truncate BEFORE TRUNCATE ON authoring.placement_items
  EXECUTE FUNCTION record_catalogue_change('placement_item', 'id');
