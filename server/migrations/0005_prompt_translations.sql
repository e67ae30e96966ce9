ALTER TABLE "authoring"."placement_items" ADD COLUMN "translations" jsonb;--> statement-breakpoint
ALTER TABLE "authoring"."placement_items" ADD CONSTRAINT "translations_have_es_and_pt" CHECK ("authoring"."placement_items"."translations" ?& ARRAY['es', 'pt']);--> statement-breakpoint
COMMENT ON COLUMN authoring.placement_items.translations IS 'For free_text: {"es": {…}, "pt": {…}}, each with prompt. NULL for the other types, which test the English of the prompt.';
COMMENT ON COLUMN authoring.exercises.translations IS '{"es": {…}, "pt": {…}}, each with explanation and an optional prompt: the instruction or question, without the English that it tests.';
